import { randomUUID } from 'node:crypto';
import { createChannelRequest } from '../channel-fixtures';
import { createFlowInput, createQuestionStep } from '../flow-fixtures';
import { TEST_PASSWORD } from '../test-workspace';
import { defineCase } from './request-case';

const conversation = { params: ['conversationId'] };
const participant = { params: ['conversationId', 'relatedContactId'] };
const contact = { params: ['contactId'] };
const message = { conversationId: '<conversationId>', clientId: randomUUID() };
const contactFields = {
  name: 'Omar Nasser',
  phone: '0559990000',
  email: 'omar@example.com',
  customValues: { '<customFieldId>': 'Riyadh' },
};
const savedReply = { shortcut: 'thanks', body: 'Thank you!' };
const tag = { label: 'Wholesale', color: 'green' };
const flow = createFlowInput(
  [
    createQuestionStep('Which city?', ['Riyadh'], {
      saveTo: { type: 'custom_field', customFieldId: '<customFieldId>' },
    }),
    { type: 'add_tag', tagId: '<tagId>' },
    { type: 'assign', assigneeId: '<userId>' },
  ],
  { name: 'Delivery', keywords: ['delivery'] },
);

/** At least one request for every route that needs a staff access token. */
export const protectedCases = [
  defineCase('GET /me'),
  defineCase('PATCH /me', { body: { displayName: 'Rami' } }),
  defineCase('PUT /me/password', { body: { currentPassword: TEST_PASSWORD, password: 'another-password' } }),
  defineCase('GET /me/deletion-plan'),
  defineCase('DELETE /me', { body: { successors: [{ workspaceId: '<workspaceId>', userId: '<userId>' }] } }),
  defineCase('POST /devices', { body: { token: 'device-token', platform: 'ios', locale: 'ar' } }),
  defineCase('POST /devices/test'),
  defineCase('GET /workspaces'),
  defineCase('GET /members'),
  defineCase('PATCH /membership', { body: { notifyAssigned: false } }),

  defineCase('GET /conversations'),
  defineCase('POST /conversations', { body: { contactId: '<contactId>', channelId: '<channelId>' } }),
  defineCase('POST /conversations/mark-all-read'),
  defineCase('GET /conversations/:id', conversation),
  defineCase('PATCH /conversations/:id', { ...conversation, body: { assigneeId: '<userId>', handoverNote: 'Urgent' } }),
  defineCase('PUT /conversations/:id/read-state', { ...conversation, body: { lastReadSequence: 1 } }),
  defineCase('PUT /conversations/:id/participants/:contactId', participant),
  defineCase('DELETE /conversations/:id/participants/:contactId', participant),
  defineCase('POST /conversations/:id/flow-run', { ...conversation, body: { flowId: '<flowId>' } }),
  defineCase('DELETE /conversations/:id/flow-run', conversation),

  defineCase('GET /conversations/:id/messages', conversation),
  defineCase('GET /messages', { query: 'search=hello' }),
  defineCase('POST /messages', { body: { ...message, kind: 'text', body: 'Yes', replyToId: '<inboundMessageId>' } }),
  defineCase('POST /messages', { body: { ...message, kind: 'note', body: 'Yours', mentionedUserIds: ['<userId>'] } }),
  defineCase('POST /messages', { body: { ...message, kind: 'document', body: 'Invoice', mediaId: '<mediaId>' } }),
  defineCase('POST /messages', {
    body: { ...message, kind: 'template', templateId: '<templateId>', templateVars: ['Layla'] },
  }),
  defineCase('PATCH /messages/:id', { params: ['sentMessageId'], body: { body: 'Corrected' } }),
  defineCase('POST /messages/:id/resend', { params: ['failedMessageId'] }),
  defineCase('POST /media', { query: 'conversationId=<conversationId>' }),
  defineCase('GET /media/:id', { params: ['mediaId'] }),
  defineCase('GET /media/:id/thumbnail', { params: ['mediaId'] }),
  defineCase('GET /media/:id/opus', { params: ['mediaId'] }),

  defineCase('GET /contacts'),
  defineCase('POST /contacts', { body: contactFields }),
  defineCase('GET /contacts/:id', contact),
  defineCase('PATCH /contacts/:id', { ...contact, body: contactFields }),
  defineCase('GET /contacts/:id/deletion-plan', contact),
  defineCase('DELETE /contacts/:id', contact),
  defineCase('GET /contacts/:id/notes', contact),
  defineCase('POST /contacts/:id/notes', { ...contact, body: { body: 'Call first' } }),
  defineCase('DELETE /contacts/:id/notes/:noteId', { params: ['contactId', 'noteId'] }),

  defineCase('GET /channels'),
  defineCase('GET /custom-fields'),
  defineCase('GET /flows'),
  defineCase('GET /saved-replies'),
  defineCase('GET /tags'),
  defineCase('GET /templates'),

  defineCase('GET /admin/features'),
  defineCase('PATCH /admin/workspace', { body: { name: 'Oud House', country: 'AE' } }),
  defineCase('GET /admin/users'),
  defineCase('POST /admin/users', {
    body: { email: 'noor@example.com', displayName: 'Noor', role: 'agent', password: TEST_PASSWORD },
  }),
  defineCase('PATCH /admin/users/:id', { params: ['userId'], body: { role: 'admin' } }),
  defineCase('DELETE /admin/users/:id', { params: ['userId'] }),
  defineCase('DELETE /admin/invitations/:id', { params: ['invitationId'] }),
  defineCase('GET /admin/channels'),
  defineCase('POST /admin/channels', { body: createChannelRequest() }),
  defineCase('PATCH /admin/channels/:id', {
    params: ['channelId'],
    body: { name: 'Sales', defaultFlowId: '<flowId>', settings: { allowedOrigins: ['https://example.com/shop'] } },
  }),
  defineCase('POST /admin/channels/:id/test', { params: ['channelId'] }),
  defineCase('POST /admin/channels/:id/templates/sync', { params: ['channelId'] }),
  defineCase('POST /admin/flows', { body: flow }),
  defineCase('PUT /admin/flows/:id', { params: ['flowId'], body: flow }),
  defineCase('DELETE /admin/flows/:id', { params: ['flowId'] }),
  defineCase('POST /admin/saved-replies', { body: savedReply }),
  defineCase('PUT /admin/saved-replies/:id', { params: ['savedReplyId'], body: savedReply }),
  defineCase('DELETE /admin/saved-replies/:id', { params: ['savedReplyId'] }),
  defineCase('POST /admin/tags', { body: tag }),
  defineCase('PATCH /admin/tags/:id', { params: ['tagId'], body: tag }),
  defineCase('GET /admin/tags/:id/usage', { params: ['tagId'] }),
  defineCase('DELETE /admin/tags/:id', { params: ['tagId'] }),
  defineCase('POST /admin/custom-fields', { body: { key: 'size', label: 'Size', type: 'select', options: ['50 ml'] } }),
  defineCase('PATCH /admin/custom-fields/:id', { params: ['customFieldId'], body: { label: 'Town' } }),
  defineCase('GET /admin/custom-fields/:id/usage', { params: ['customFieldId'] }),
  defineCase('DELETE /admin/custom-fields/:id', { params: ['customFieldId'] }),
  defineCase('GET /admin/contacts/export'),
  defineCase('POST /admin/contacts/parse-csv'),
  defineCase('POST /admin/contacts/import', {
    body: {
      columns: ['name', '<customFieldId>'].map((target) => ({
        header: '',
        target,
        dateOrder: null,
        decimalSeparator: null,
      })),
      rows: [{ rowNumber: 2, cells: ['Omar Nasser', 'Riyadh'] }],
    },
  }),
];

/** Requests that ignore an unknown ID: a filter matches nothing, and a tag may just have been deleted. */
export const lenientCases = [
  defineCase('GET /conversations', { query: 'channelId=<channelId>' }),
  defineCase('GET /conversations', { query: 'contactId=<contactId>' }),
  defineCase('GET /conversations', { query: 'assignee=<userId>' }),
  defineCase('GET /contacts', { query: 'tagId=<tagId>' }),
  defineCase('GET /templates', { query: 'channelId=<channelId>' }),
  defineCase('POST /contacts', { body: { name: 'Omar Nasser', tagIds: ['<tagId>'] } }),
  defineCase('PATCH /contacts/:id', { params: ['ownContactId'], body: { addTagIds: ['<tagId>'] } }),
];
