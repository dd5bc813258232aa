import { createApiClient } from '@inbox/server/test/api-client';
import { expect, test } from '../harness/fixtures';

test('the production build signs in the administrator that the CLI created', async ({ productionServer }) => {
  const credentials = { email: 'owner@example.com', password: 'first-password' };
  await productionServer.createWorkspaceWithCli(credentials);

  const response = await createApiClient(productionServer.url).post('/auth/sign-in', credentials);

  expect(response.status).toBe(200);
});
