/** A refusal. `body` is the response body, in the provider's own format. */
export class ProviderError extends Error {
  constructor(
    readonly statusCode: number,
    readonly body: object,
  ) {
    super(`Provider refused the request: statusCode=${statusCode}`);
  }
}
