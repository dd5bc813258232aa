import { AuthClient } from '../api/auth-client';
import { renderPage } from '../ui/render-page';
import { AccountDeletionPage } from './account-deletion-page';

renderPage(<AccountDeletionPage authClient={new AuthClient()} />);
