import { MAX_PAGE_SIZE, type Page } from '@inbox/domain';
import { consoleAuthClient } from '../session/console-auth-client';

export async function fetchAllPages<Item>(path: string, headers?: Record<string, string>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const query = { limit: MAX_PAGE_SIZE, cursor };
    const page = await consoleAuthClient.sendRequest<Page<Item>>(path, { headers, query });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}
