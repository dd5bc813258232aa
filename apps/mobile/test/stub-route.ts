import { http } from 'msw';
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
