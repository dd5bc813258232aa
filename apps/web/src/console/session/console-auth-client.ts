import { AuthClient } from '../../api/auth-client';

export const consoleAuthClient = new AuthClient(localStorage);
