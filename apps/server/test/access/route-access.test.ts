import { describe, expect, it } from 'vitest';
import { createApiClient } from '../api-client';
import { createPdfFile, uploadFile } from '../media-fixtures';
import { createErrorResponse } from '../messaging-server';
import { lenientCases, protectedCases } from './protected-routes';
import { publicRoutes, visitorCases } from './public-routes';
import { sendCase } from './request-case';
import { setUpServerWithRouteTable } from './route-table';
import { createWorkspaceRecords } from './workspace-records';

/** These routes concern the account, or find the workspace from the record. */
const ACCOUNT_ROUTE_PATTERN = /^\w+ \/(me\b|devices|workspaces|media\/)/;

const testServer = await setUpServerWithRouteTable();
const { server, routes } = testServer;
const own = await createWorkspaceRecords(testServer);
const foreign = await createWorkspaceRecords(testServer);

/** `POST /media` needs a multipart body, so it has its own test. */
const casesWithIds = protectedCases.filter(({ route, idNames }) => idNames.length > 0 && route !== 'POST /media');

function findForeignIds(response) {
  return Object.values(foreign.ids).filter((id) => JSON.stringify(response.body).includes(id));
}

describe('the route table', () => {
  it('has only routes that are listed as public or have a case', () => {
    const caseRoutes = [...protectedCases, ...visitorCases].map(({ route }) => route);

    expect(new Set(routes.map(({ name }) => name))).toEqual(new Set([...publicRoutes, ...caseRoutes]));
  });
});

describe('a request without a token', () => {
  it.each([...protectedCases, ...visitorCases])('is refused by $route', async (requestCase) => {
    const response = await sendCase(server.anonymous, requestCase, own.ids);

    expect(response).toMatchObject(createErrorResponse(401, 'invalid_access_token'));
  });
});

describe('an agent', () => {
  it.each(protectedCases.filter(({ path }) => path.startsWith('/admin')))(
    'is refused by $route',
    async (requestCase) => {
      const response = await sendCase(own.agent, requestCase, own.ids);

      expect(response).toMatchObject(createErrorResponse(403, 'admin_required'));
    },
  );
});

describe('another workspace in X-Workspace-Id', () => {
  const workspaceCases = protectedCases.filter(({ route }) => !ACCOUNT_ROUTE_PATTERN.test(route));

  it.each(workspaceCases)('is refused by $route', async (requestCase) => {
    const client = createApiClient(server.url, { ...own.admin.headers, 'X-Workspace-Id': foreign.ids.workspaceId });

    const response = await sendCase(client, requestCase, foreign.ids);

    expect(response).toMatchObject(createErrorResponse(404, 'workspace_not_found'));
  });
});

describe('an ID of another workspace', () => {
  describe.each(casesWithIds)('in $route', (requestCase) => {
    it.each(requestCase.idNames)('is refused as %s', async (idName) => {
      const response = await sendCase(own.admin, requestCase, { ...own.ids, [idName]: foreign.ids[idName] });

      expect(response.status).toBeOneOf([400, 404, 409]);
    });

    it('is the only reason for the refusal', async () => {
      const { admin, ids } = await createWorkspaceRecords(testServer);

      const response = await sendCase(admin, requestCase, ids);

      expect(response.status).toBeOneOf([200, 201, 204]);
    });
  });

  it('is refused by POST /media', async () => {
    const { conversationId } = foreign.ids;

    expect((await uploadFile(server, own.admin, createPdfFile(), { conversationId })).status).toBe(404);
  });

  it.each(lenientCases)('is ignored by $method $path', async (requestCase) => {
    const response = await sendCase(own.admin, requestCase, { ...foreign.ids, ownContactId: own.ids.contactId });

    expect(response.status).toBeOneOf([200, 201]);
    expect(findForeignIds(response)).toEqual([]);
  });

  it('does not select the contact that an import changes', async () => {
    const { relatedContactId } = foreign.ids;
    const columns = ['id', 'name'].map((target) => ({ header: '', target, dateOrder: null, decimalSeparator: null }));
    const rows = [{ rowNumber: 2, cells: [relatedContactId, 'Renamed'] }];

    await own.admin.post('/admin/contacts/import', { columns, rows });

    expect((await foreign.admin.get(`/contacts/${relatedContactId}`)).body.name).toBe('Huda Saleh');
  });
});

describe('a colleague’s conversation, with restricted visibility', () => {
  const conversationCases = protectedCases.filter(({ idNames }) =>
    idNames.some((name) => name === 'conversationId' || name.endsWith('MessageId')),
  );

  it.each(conversationCases)('is not found by $route', async (requestCase) => {
    const response = await sendCase(own.colleague, requestCase, own.ids);

    expect(response).toMatchObject(createErrorResponse(404, 'not_found'));
  });
});

describe('a record of another workspace', () => {
  it.each(protectedCases.filter(({ method }) => method === 'GET'))('is not returned by $route', async (requestCase) => {
    const response = await sendCase(own.admin, requestCase, own.ids);

    expect(response.status).toBe(200);
    expect(findForeignIds(response)).toEqual([]);
  });
});
