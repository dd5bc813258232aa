import { Readable } from 'node:stream';
import { createSampleFile } from '@inbox/simulator';
import { describe, expect, it } from 'vitest';
import { createErrorResponse, HOUR_MS, setUpMessagingServer } from '../../../../test/messaging-server';
import { storeUpload } from '../../media/store-upload';

const { server, createThread } = await setUpMessagingServer();
const shippingValues = ['1042', 'Layla', 'Monday', 'abc'];

async function uploadSampleFile({ workspaceId, agent }, kind) {
  const { bytes, fileName } = await createSampleFile(kind);
  const upload = { workspaceId, uploaderUserId: agent.userId, stream: Readable.from([bytes]), fileName, kind };
  const { id } = await storeUpload(server.context, upload);
  return id;
}

/** Returns a thread whose reply window has closed, with the simulator's templates. */
async function createClosedThread() {
  const thread = await createThread();
  await thread.admin.post(`/admin/channels/${thread.channel.id}/templates/sync`);
  await server.advanceClock(25 * HOUR_MS);
  const { body: templatePage } = await thread.agent.get('/templates');

  function createTemplateRequest(templateName, templateVars) {
    const template = templatePage.items.find(({ name, language }) => name === templateName && language === 'en');
    return { kind: 'template', templateId: template.id, templateVars };
  }
  return { ...thread, createTemplateRequest, shippingRequest: createTemplateRequest('order_shipped', shippingValues) };
}

describe('a template message', () => {
  it('stores the text that the customer sees', async () => {
    const { postMessage, shippingRequest } = await createClosedThread();

    const response = await postMessage(shippingRequest);

    expect(response.body).toMatchObject({
      body: 'Hello Layla, your order is on its way and should arrive on Monday.',
      content: { header: 'Order 1042 has shipped', buttons: [{ url: 'https://shop.example.com/track/abc' }] },
    });
  });

  it('sends one component per part that has variables', async () => {
    const { account, deliverMessage, shippingRequest } = await createClosedThread();

    await deliverMessage(shippingRequest);

    const { components } = account.sendCalls[0].body.template;
    expect(components.map(({ type }) => type)).toEqual(['header', 'body', 'button']);
  });

  it('does not open the reply window', async () => {
    const { deliverMessage, postMessage, shippingRequest } = await createClosedThread();

    await deliverMessage(shippingRequest);

    expect(await postMessage()).toMatchObject(createErrorResponse(409, 'window_closed'));
  });

  it.each([
    ['an empty value', ['1042', ' ', 'Monday', 'abc']],
    ['a line break', ['1042', 'Layla\nHaddad', 'Monday', 'abc']],
    ['a missing value', ['1042']],
    ['an extra value', [...shippingValues, 'extra']],
  ])('is refused with %s', async (_title, templateVars) => {
    const { postMessage, shippingRequest } = await createClosedThread();

    const response = await postMessage({ ...shippingRequest, templateVars });

    expect(response).toMatchObject(createErrorResponse(400, 'invalid_template_variables'));
  });

  it('is refused when the template is not approved', async () => {
    const { postMessage, createTemplateRequest } = await createClosedThread();

    const response = await postMessage(createTemplateRequest('flash_sale', ['20%']));

    expect(response).toMatchObject(createErrorResponse(409, 'template_not_approved'));
  });

  it('is refused when the template belongs to another channel', async () => {
    const { shippingRequest } = await createClosedThread();
    const { postMessage } = await createThread();

    expect(await postMessage(shippingRequest)).toMatchObject(createErrorResponse(404, 'template_not_approved'));
  });

  it('is sent with its header image', async () => {
    const thread = await createClosedThread();
    const mediaId = await uploadSampleFile(thread, 'image');

    const { id } = await thread.deliverMessage({ ...thread.createTemplateRequest('back_in_stock', ['Oud']), mediaId });

    expect(await thread.getMessage(id)).toMatchObject({ status: 'sent', mediaId });
  });

  it('is refused without its header image', async () => {
    const { postMessage, createTemplateRequest } = await createClosedThread();

    const response = await postMessage(createTemplateRequest('back_in_stock', ['Oud']));

    expect(response).toMatchObject(createErrorResponse(400, 'invalid_template_variables'));
  });
});

describe('an attachment', () => {
  it.each(['image', 'document'])('of kind %s reaches the customer with its caption', async (kind) => {
    const thread = await createThread();
    const mediaId = await uploadSampleFile(thread, kind);

    await thread.deliverMessage({ kind, mediaId, body: 'As requested' });

    expect(thread.customer.receivedMessages).toMatchObject([{ kind, text: 'As requested' }]);
  });

  it('is refused with a caption on a channel without captions', async () => {
    const thread = await createThread({ type: 'messenger' });
    const mediaId = await uploadSampleFile(thread, 'image');

    const response = await thread.postMessage({ kind: 'image', mediaId, body: 'As requested' });

    expect(response).toMatchObject(createErrorResponse(400, 'kind_not_supported'));
  });

  it('from another workspace leaves the conversation unchanged', async () => {
    const { postMessage, getConversation } = await createThread();
    const mediaId = await uploadSampleFile(await createThread(), 'image');
    const expected = await getConversation();

    await postMessage({ kind: 'image', mediaId });

    expect(await getConversation()).toEqual(expected);
  });
});
