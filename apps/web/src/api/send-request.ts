import { ofetch } from 'ofetch';

const REQUEST_TIMEOUT_MS = 15_000;

/** The pages are served by the API server, so paths resolve against their own origin. */
export const sendRequest = ofetch.create({ timeout: REQUEST_TIMEOUT_MS, retry: false });
