import { randomUUID } from 'node:crypto';
import { createContactSchema, updateContactSchema, type Contact, type ContactNote } from '@inbox/domain';
import { http, HttpResponse } from 'msw';
import { getTimeInMinutes, SERVER_URL, USER_ID, WORKSPACE_ID } from './factories';
import type { FakeApi } from './fake-api';
import { createEmptyResponse, createErrorResponse, createPageResponse, getQuery } from './fake-server/responses';

export const tags = {
  vip: { id: randomUUID(), label: 'VIP', color: 'purple' },
  wholesale: { id: randomUUID(), label: 'Wholesale', color: 'yellow' },
};

function createCustomField(label: string, type: string, options: string[] | null = null) {
  return { id: randomUUID(), key: label.toLowerCase(), label, type, options };
}

export const customFields = {
  text: createCustomField('Company', 'text'),
  number: createCustomField('Orders', 'number'),
  date: createCustomField('Birthday', 'date'),
  select: createCustomField('Tier', 'select', ['Gold', 'Silver']),
  boolean: createCustomField('Newsletter', 'boolean'),
};

export function createContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: randomUUID(),
    workspaceId: WORKSPACE_ID,
    name: 'Layla Haddad',
    phone: null,
    email: null,
    blocked: false,
    tagIds: [],
    customValues: {},
    channels: [],
    createdAt: getTimeInMinutes(0),
    updatedAt: getTimeInMinutes(0),
    version: 1,
    ...overrides,
  };
}

function matchesQuery({ name, tagIds, blocked }: Contact, query: URLSearchParams) {
  return (
    name > (query.get('cursor') ?? '') &&
    name.includes(query.get('search') ?? '') &&
    (!query.has('tagId') || query.getAll('tagId').some((tagId) => tagIds.includes(tagId))) &&
    (!query.has('blocked') || blocked)
  );
}

/** Adds the contact routes to `fakeApi`. Their rows reset before each test. */
export function setUpFakeContacts(fakeApi: FakeApi) {
  const server = {
    contactsById: new Map<string, Contact>(),
    notes: [] as ContactNote[],
    /** The body of each request that created or changed a contact. */
    savedBodies: [] as unknown[],
    listQueries: [] as URLSearchParams[],

    addContact(overrides: Partial<Contact> = {}) {
      const contact = createContact(overrides);
      server.contactsById.set(contact.id, contact);
      fakeApi.publish({ type: 'contact.updated', payload: contact });
      return contact;
    },
    updateContact(contactId: string, changes: Partial<Contact> = {}) {
      const contact = server.contactsById.get(contactId);
      return server.addContact({ ...contact, ...changes, version: contact.version + 1 });
    },
    removeContact(id: string) {
      server.contactsById.delete(id);
      fakeApi.publish({ type: 'contact.removed', payload: { id } });
    },
    addNote(contactId: string, body: string, authorId = USER_ID) {
      const note = { id: randomUUID(), contactId, authorId, body, createdAt: getTimeInMinutes(0) };
      server.notes.unshift(note);
      server.updateContact(contactId);
      return note;
    },
  };

  async function readSavedBody(request: Request, schema) {
    const body = await request.json();
    server.savedBodies.push(body);
    return schema.parse(body);
  }

  function omitNullValues(values) {
    return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null));
  }

  const contactUrl = `${SERVER_URL}/contacts/:id`;
  const handlers = [
    http.get(`${SERVER_URL}/tags`, ({ request }) => createPageResponse(request, Object.values(tags))),
    http.get(`${SERVER_URL}/custom-fields`, ({ request }) => createPageResponse(request, Object.values(customFields))),
    http.get(`${SERVER_URL}/contacts`, ({ request }) => {
      server.listQueries.push(getQuery(request));
      const contacts = [...server.contactsById.values()]
        .filter((contact) => matchesQuery(contact, getQuery(request)))
        .sort((first, second) => (first.name < second.name ? -1 : 1));
      return createPageResponse(request, contacts, ({ name }) => name);
    }),
    http.post(`${SERVER_URL}/contacts`, async ({ request }) => {
      const fields = await readSavedBody(request, createContactSchema);
      const contact = server.addContact({ ...fields, customValues: omitNullValues(fields.customValues) });
      return HttpResponse.json(contact, { status: 201 });
    }),
    http.get(contactUrl, ({ params }) => {
      const contact = server.contactsById.get(params.id);
      return contact ? HttpResponse.json(contact) : createErrorResponse(404, 'not_found');
    }),
    http.patch(contactUrl, async ({ params, request }) => {
      const { addTagIds = [], removeTagIds = [], ...changes } = await readSavedBody(request, updateContactSchema);
      const contact = server.contactsById.get(params.id);
      const tagIds = [...contact.tagIds, ...addTagIds].filter((tagId) => !removeTagIds.includes(tagId));
      const customValues = omitNullValues({ ...contact.customValues, ...changes.customValues });
      return HttpResponse.json(server.updateContact(contact.id, { ...changes, tagIds, customValues }));
    }),
    http.delete(contactUrl, ({ params }) => {
      server.removeContact(params.id);
      return createEmptyResponse();
    }),
    http.get(`${contactUrl}/notes`, ({ params, request }) =>
      createPageResponse(
        request,
        server.notes.filter(({ contactId }) => contactId === params.id),
      ),
    ),
    http.post(`${contactUrl}/notes`, async ({ params, request }) => {
      const { body } = await request.json();
      return HttpResponse.json(server.addNote(params.id, body), { status: 201 });
    }),
    http.delete(`${contactUrl}/notes/:noteId`, ({ params }) => {
      server.notes = server.notes.filter(({ id }) => id !== params.noteId);
      return createEmptyResponse();
    }),
  ];

  beforeEach(() => {
    Object.assign(server, { contactsById: new Map(), notes: [], savedBodies: [], listQueries: [] });
    fakeApi.use(
      http.all(`${SERVER_URL}/*`, () => (fakeApi.isReachable ? undefined : HttpResponse.error())),
      ...handlers,
    );
  });
  return server;
}
