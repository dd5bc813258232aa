import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { encodeCursor } from '../../src/database/pagination';
import { createTestWorkspace } from '../test-workspace';
import { protectedCases } from './protected-routes';
import { publicCases, visitorCases } from './public-routes';
import { sendCase } from './request-case';
import { setUpServerWithRouteTable } from './route-table';
import { createWorkspaceRecords } from './workspace-records';

const testServer = await setUpServerWithRouteTable();
const { admin, visitor, ids } = await createWorkspaceRecords(testServer);
await visitor.sendText('Hello');

const requestCases = [
  ...protectedCases.map((requestCase) => ({ ...requestCase, client: admin })),
  ...[...publicCases, ...visitorCases].map((requestCase) => ({ ...requestCase, client: visitor })),
];

function getQueryNames({ route }) {
  return Object.keys(testServer.routes.find(({ name }) => name === route).schema.querystring?.shape ?? {});
}

function setQueryValue(path, name, encodedValue) {
  const [pathname, ...parameters] = path.split(/[?&]/);
  const otherParameters = parameters.filter((parameter) => !parameter.startsWith(`${name}=`));
  return `${pathname}?${[...otherParameters, `${name}=${encodedValue}`].join('&')}`;
}

/** Returns a copy of `value` for each string in it, with `suffix` appended to that one string. */
function appendToEachString(value, suffix) {
  if (typeof value === 'string') {
    return [value + suffix];
  }
  return Object.entries(value ?? {}).flatMap(([key, member]) =>
    appendToEachString(member, suffix).map((variant) => Object.assign(structuredClone(value), { [key]: variant })),
  );
}

/** Each variant overrides the `path` or the `body` of `requestCase`. */
function sendVariants(requestCase, variants) {
  return Promise.all(
    variants.map(async (variant) => {
      const { status, body } = await sendCase(requestCase.client, { ...requestCase, ...variant }, ids);
      return { variant, status, errorCode: body.error?.code };
    }),
  );
}

describe.each([
  ['a NUL character', '\0', '%00'],
  ['an unpaired surrogate', '\ud83d', '%ED%A0%BD'],
])('%s', (_title, character, encodedCharacter) => {
  function createVariants(requestCase) {
    const { path, body } = requestCase;
    const paths = [
      ...getQueryNames(requestCase).map((name) => setQueryValue(path, name, `text${encodedCharacter}`)),
      ...[...path.matchAll(/<\w+>/g)].map(([placeholder]) => path.replace(placeholder, encodedCharacter)),
    ];
    return [
      ...paths.map((variant) => ({ path: variant })),
      ...appendToEachString(body, character).map((variant) => ({ body: variant })),
    ];
  }

  const casesWithInput = requestCases.filter((requestCase) => createVariants(requestCase).length > 0);

  it.each(casesWithInput)('causes no server error in any input of $route', async (requestCase) => {
    const results = await sendVariants(requestCase, createVariants(requestCase));

    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  });
});

describe('a cursor', () => {
  const listCases = requestCases.filter((requestCase) => getQueryNames(requestCase).includes('cursor'));
  const malformedSortKeys = [
    null,
    [],
    ['\0'],
    ['\ud83d', randomUUID()],
    [2 ** 31],
    ['2027-02-30T00:00:00.000Z', 'not-a-uuid'],
    [{}, randomUUID()],
  ];
  const malformedCursors = ['', 'not-a-cursor', '-1', '99999999999', ...malformedSortKeys.map(encodeCursor)];

  it.each(listCases)('is refused by $route when it is malformed', async (requestCase) => {
    const variants = malformedCursors.map((cursor) => ({ path: setQueryValue(requestCase.path, 'cursor', cursor) }));

    const results = await sendVariants(requestCase, variants);

    expect(results.filter(({ errorCode }) => errorCode !== 'invalid_cursor')).toEqual([]);
  });

  it('is accepted after the name with the longest normalized form', async () => {
    const { agent } = await createTestWorkspace(testServer.server);
    await agent.post('/contacts', { name: 'ﷺ'.repeat(200) });
    await agent.post('/contacts', { name: 'ياسر' });
    const { nextCursor } = (await agent.get('/contacts?limit=1')).body;

    const response = await agent.get(`/contacts?cursor=${nextCursor}`);

    expect(response.body.items).toMatchObject([{ name: 'ياسر' }]);
  });
});
