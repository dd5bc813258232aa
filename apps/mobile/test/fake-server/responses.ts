import { DEFAULT_PAGE_SIZE, type ErrorCode, type ErrorDetails } from '@inbox/domain';
import { HttpResponse } from 'msw';

export function createErrorResponse(status: number, code: ErrorCode, details?: ErrorDetails) {
  return HttpResponse.json({ error: { code, message: code, details } }, { status });
}

export function createEmptyResponse() {
  return new HttpResponse(null, { status: 204 });
}

export function getQuery(request: Request) {
  return new URL(request.url).searchParams;
}

/** Responds with the first page of `remainingItems`. Without `getCursor`, that page holds every item. */
export function createPageResponse(request: Request, remainingItems, getCursor?) {
  const limit = getCursor ? Number(getQuery(request).get('limit') ?? DEFAULT_PAGE_SIZE) : Infinity;
  const items = remainingItems.slice(0, limit);
  return HttpResponse.json({ items, nextCursor: remainingItems.length > limit ? getCursor(items.at(-1)) : null });
}
