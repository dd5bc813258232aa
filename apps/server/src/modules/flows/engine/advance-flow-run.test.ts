import { describe, expect, it } from 'vitest';
import {
  createDefaultFlow,
  createFlowInput,
  createMessageStep,
  createQuestionStep,
} from '../../../../test/flow-fixtures';
import { HOUR_MS, MINUTE_MS, setUpMessagingServer } from '../../../../test/messaging-server';
import { enqueueFlowRun } from '../flow-queue';

const { server, createInbox, openThread, recordPushes } = await setUpMessagingServer();

const menuSteps = [
  createQuestionStep('How can we help?', ['Track order', { label: 'إرجاع', nextStepId: 'returns' }]),
  createMessageStep('Tracking', { nextStepId: 'end' }),
  createMessageStep('Returns', { id: 'returns' }),
  { id: 'end', type: 'handoff' },
];
const waitSteps = [createMessageStep('Before'), { type: 'wait', durationSec: 600 }, createMessageStep('After')];
const createAssignmentSteps = ({ agent }) => [
  createQuestionStep('Order number?'),
  { type: 'assign', assigneeId: agent.userId },
];

/** `steps` can be a function of the inbox, for steps that name its tags or members. */
async function startFlow(steps, inboxOptions) {
  const inbox = await createInbox(inboxOptions);
  const flowId = await createDefaultFlow(inbox, Array.isArray(steps) ? steps : await steps(inbox));
  const thread = await openThread(inbox);

  async function sendAnswer(text) {
    await thread.customer.sendText(text);
    await server.waitForJobs();
  }
  const getContact = async () => (await thread.agent.get(`/contacts/${thread.contactId}`)).body;
  const getLastEvent = async () => (await thread.getSystemEvents()).at(-1);
  return { ...thread, flowId, sendAnswer, getContact, getLastEvent };
}

describe('a question', () => {
  it('uses buttons where the channel has them', async () => {
    const { customer } = await startFlow(menuSteps);

    expect(customer.receivedMessages).toMatchObject([{ buttons: [{ text: 'Track order' }, { text: 'إرجاع' }] }]);
  });

  it('uses numbered text elsewhere', async () => {
    const { customer } = await startFlow(menuSteps, { type: 'other' });

    expect(customer.receivedTexts).toEqual(['How can we help?\n\n1. Track order\n2. إرجاع']);
  });

  it.each([
    ['track ORDER!', 'Tracking'],
    ['ارجاع', 'Returns'],
    ['٢', 'Returns'],
  ])('branches on the answer %s to %s', async (answer, expectedText) => {
    const { customer, sendAnswer } = await startFlow(menuSteps);

    await sendAnswer(answer);

    expect(customer.receivedTexts.slice(1)).toEqual([expectedText]);
  });

  it.each(['whatsapp', 'messenger', 'telegram'])('branches on a button tap on %s', async (type) => {
    const { customer } = await startFlow(menuSteps, { type });

    await customer.tapButton('إرجاع');

    await expect.poll(() => customer.receivedTexts.slice(1)).toEqual(['Returns']);
  });

  it('asks again in its own language after one invalid answer', async () => {
    const { customer, sendAnswer } = await startFlow([createQuestionStep('كيف نساعدك؟', ['طلب'])]);

    await sendAnswer('؟');

    expect(customer.receivedTexts.at(-1)).toContain('لم أفهم');
  });

  it('hands off after two invalid answers', async () => {
    const { sendAnswer, getLastEvent } = await startFlow(menuSteps);
    await sendAnswer('What?');

    await sendAnswer('A person, please');

    expect(await getLastEvent()).toMatchObject({ type: 'flow_ended', outcome: 'not_understood' });
  });

  it('hands off when the customer does not answer', async () => {
    const { getLastEvent } = await startFlow(menuSteps);

    await server.advanceClock(HOUR_MS);

    expect(await getLastEvent()).toMatchObject({ type: 'flow_ended' });
  });

  it('saves the first valid answer on the contact', async () => {
    const { sendAnswer, getContact } = await startFlow([
      createQuestionStep('Email?', [], { saveTo: { type: 'email' } }),
    ]);
    await sendAnswer('No idea');

    await sendAnswer('Layla@Example.com');

    expect(await getContact()).toMatchObject({ email: 'layla@example.com' });
  });
});

describe('action steps', () => {
  it('add a tag', async () => {
    const { getContact } = await startFlow(async ({ admin }) => {
      const { body: tag } = await admin.post('/admin/tags', { label: 'Lead', color: 'blue' });
      return [{ type: 'add_tag', tagId: tag.id }];
    });

    expect((await getContact()).tagIds).toHaveLength(1);
  });

  it('assign a member', async () => {
    const { agent, getConversation } = await startFlow((inbox) => [{ type: 'assign', assigneeId: inbox.agent.userId }]);

    expect(await getConversation()).toMatchObject({ assigneeId: agent.userId });
  });

  it('keep a member who claimed the conversation during the run', async () => {
    const { colleague, path, sendAnswer, getConversation } = await startFlow(createAssignmentSteps);
    await colleague.patch(path, { assigneeId: colleague.userId });

    await sendAnswer('1042');

    expect(await getConversation()).toMatchObject({ assigneeId: colleague.userId });
  });

  it('set the status', async () => {
    const { getConversation } = await startFlow([{ type: 'set_status', status: 'pending' }]);

    expect(await getConversation()).toMatchObject({ status: 'pending' });
  });

  it('fail the run when the member to assign was removed', async () => {
    const { admin, agent, sendAnswer, getLastEvent } = await startFlow(createAssignmentSteps);
    await admin.delete(`/admin/users/${agent.userId}`);

    await sendAnswer('1042');

    expect(await getLastEvent()).toMatchObject({ outcome: 'failed' });
  });
});

describe('a wait step', () => {
  it('is not shortened by a customer message', async () => {
    const { customer, sendAnswer } = await startFlow(waitSteps);

    await sendAnswer('Hello?');

    expect(customer.receivedTexts).toEqual(['Before']);
  });

  it('continues once when its job is repeated', async () => {
    const { customer, conversationId } = await startFlow(waitSteps);
    await enqueueFlowRun(server.database, conversationId);
    await server.waitForJobs();

    await server.advanceClock(10 * MINUTE_MS);

    expect(customer.receivedTexts).toEqual(['Before', 'After']);
  });

  it.each([
    ['edited', (admin, path) => admin.put(path, createFlowInput([createMessageStep('Changed')]))],
    ['deleted', (admin, path) => admin.delete(path)],
  ])('continues with the original steps after the flow is %s', async (_title, changeFlow) => {
    const { admin, customer, flowId } = await startFlow(waitSteps);
    await changeFlow(admin, `/admin/flows/${flowId}`);

    await server.advanceClock(10 * MINUTE_MS);

    expect(customer.receivedTexts).toEqual(['Before', 'After']);
  });

  it('sends nothing on Instagram after 30 hours, even with humanAgent', async () => {
    const { account } = await startFlow(waitSteps, { type: 'instagram', humanAgent: true });

    await server.advanceClock(30 * HOUR_MS);

    expect(account.sendCalls).toHaveLength(1);
  });
});

describe('the end of a flow', () => {
  it('turns the bot off', async () => {
    const { getConversation } = await startFlow([createMessageStep('Welcome')]);

    expect(await getConversation()).toMatchObject({ botActive: false, runningFlowName: null });
  });

  it('leaves the conversation in need of a reply', async () => {
    const { getConversation } = await startFlow([createMessageStep('Welcome')]);

    expect(await getConversation()).toMatchObject({ needsReplySince: expect.any(String) });
  });

  it('gives staff one notification', async () => {
    const { agent, sendAnswer } = await startFlow(menuSteps);
    const getPushTypes = await recordPushes(agent);

    await sendAnswer('1');

    expect(await getPushTypes()).toEqual(['bot_handoff']);
  });

  it('follows a question that the provider rejects', async () => {
    const { getLastEvent } = await startFlow(({ account }) => {
      account.failNextSend();
      return menuSteps;
    });

    expect(await getLastEvent()).toMatchObject({ type: 'flow_ended', outcome: 'failed' });
  });
});
