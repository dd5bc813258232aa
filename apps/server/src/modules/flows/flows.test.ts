import { describe, expect, it } from 'vitest';
import {
  createDefaultFlow,
  createFlowInput,
  createMessageStep,
  createQuestionStep,
  createTestFlow,
} from '../../../test/flow-fixtures';
import { createErrorResponse, setUpMessagingServer } from '../../../test/messaging-server';

const { createInbox } = await setUpMessagingServer();
const welcomeSteps = [createMessageStep('Welcome')];

describe('GET /flows', () => {
  it('continues by name after the cursor', async () => {
    const { admin, agent } = await createInbox();
    await createTestFlow(admin, welcomeSteps, { name: 'Returns' });
    await createTestFlow(admin, welcomeSteps, { name: 'Orders' });
    const { body: firstPage } = await agent.get('/flows?limit=1');

    const response = await agent.get(`/flows?limit=1&cursor=${firstPage.nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ name: 'Returns', steps: welcomeSteps }], nextCursor: null });
  });
});

describe('POST /admin/flows', () => {
  it('refuses a loop', async () => {
    const { admin } = await createInbox();
    const steps = [...welcomeSteps, createMessageStep('Again', { nextStepId: 'step-0' })];

    const response = await admin.post('/admin/flows', createFlowInput(steps));

    expect(response.body.error).toMatchObject({
      code: 'invalid_flow',
      details: { stepIndex: 1, reason: 'backward_jump' },
    });
  });

  it('refuses a duplicate name', async () => {
    const { admin } = await createInbox();
    await createTestFlow(admin, welcomeSteps);

    const response = await admin.post('/admin/flows', createFlowInput(welcomeSteps));

    expect(response).toMatchObject(createErrorResponse(409, 'duplicate_name'));
  });

  it.each(['member', 'tag', 'field'])('refuses a %s of another workspace', async (referenceType) => {
    const { admin } = await createInbox();
    const { admin: otherAdmin } = await createInbox();
    const { body: tag } = await otherAdmin.post('/admin/tags', { label: 'Lead', color: 'blue' });
    const { body: field } = await otherAdmin.post('/admin/custom-fields', { key: 'city', label: 'City', type: 'text' });
    const steps = {
      member: { type: 'assign', assigneeId: otherAdmin.userId },
      tag: { type: 'add_tag', tagId: tag.id },
      field: createQuestionStep('City?', [], { saveTo: { type: 'custom_field', customFieldId: field.id } }),
    };

    const response = await admin.post('/admin/flows', createFlowInput([steps[referenceType]]));

    expect(response).toMatchObject(createErrorResponse(400, 'invalid_flow'));
  });
});

describe('PUT /admin/flows/:id', () => {
  it('replaces the steps', async () => {
    const { admin } = await createInbox();
    const flowId = await createTestFlow(admin, welcomeSteps);

    const response = await admin.put(`/admin/flows/${flowId}`, createFlowInput([createMessageStep('Hi')]));

    expect(response.body.steps).toMatchObject([{ text: 'Hi' }]);
  });
});

describe('DELETE /admin/flows/:id', () => {
  it('clears the default flow of a channel', async () => {
    const inbox = await createInbox();
    const flowId = await createDefaultFlow(inbox, welcomeSteps);

    await inbox.admin.delete(`/admin/flows/${flowId}`);

    const response = await inbox.admin.get('/channels');
    expect(response.body.items).toMatchObject([{ defaultFlowId: null }]);
  });
});
