import type { SimulatedAccount } from '../../account';
import { createGraphError } from '../meta/graph-errors';

/** Lower than Meta's maximum, so that every client has to follow the cursor. */
const MAX_PAGE_SIZE = 5;

export function listTemplates(account: SimulatedAccount, objectId: string, requestUrl: URL): object {
  if (objectId !== account.businessAccountId) {
    throw createGraphError('unknownObject', `objectId=${objectId} is not the token's business account`);
  }

  const startIndex = Number(requestUrl.searchParams.get('after'));
  const endIndex = startIndex + Math.min(Number(requestUrl.searchParams.get('limit') ?? Infinity), MAX_PAGE_SIZE);
  const nextUrl = new URL(requestUrl);
  nextUrl.searchParams.set('after', String(endIndex));
  return {
    data: account.templates
      .map((template, index) => ({ id: String(index + 1), ...template }))
      .slice(startIndex, endIndex),
    paging: {
      cursors: { before: String(startIndex), after: String(endIndex) },
      next: endIndex < account.templates.length ? nextUrl.href : undefined,
    },
  };
}
