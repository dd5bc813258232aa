import { http, HttpResponse } from 'msw';
import { SERVER_URL, type FakeApi } from './fake-api';
import { createEmptyResponse } from './fake-server/responses';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** Answers a route with `respond` for the current test. Returns the list that collects the JSON request bodies. */
export function stubRoute(
  fakeApi: FakeApi,
  method: Method,
  path: string,
  respond: (body) => Response | Promise<Response> = createEmptyResponse,
) {
  const requestBodies: unknown[] = [];
  fakeApi.use(
    http[method](SERVER_URL + path, async ({ request }) => {
      const bodyText = await request.text();
      const body = bodyText === '' ? null : JSON.parse(bodyText);
      requestBodies.push(body);
      return respond(body);
    }),
  );
  return requestBodies;
}

export function stubList(fakeApi: FakeApi, path: string, items: unknown[]) {
  stubRoute(fakeApi, 'get', path, () => HttpResponse.json({ items, nextCursor: null }));
}

/** Answers a route below a conversation by applying `changes` to that conversation. */
export function stubConversationChange(fakeApi: FakeApi, method: Method, path: string, changes: object) {
  fakeApi.use(
    http[method](`${SERVER_URL}/conversations/:id${path}`, ({ params }) =>
      HttpResponse.json(fakeApi.updateConversation(params.id, changes)),
    ),
  );
}
