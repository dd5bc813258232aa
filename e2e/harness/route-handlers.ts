/** Leaves the request without a response, so that the page stays in its loading state. */
export function suspendRequest() {
  return undefined;
}

export function respondWithServerError(route) {
  return route.fulfill({ status: 500, json: { error: { code: 'internal_error', message: 'Internal server error' } } });
}
