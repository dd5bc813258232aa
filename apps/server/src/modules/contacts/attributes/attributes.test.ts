import { describe, expect, it } from 'vitest';
import { createTestFlow } from '../../../../test/flow-fixtures';
import { setUpTestServer } from '../../../../test/test-server';
import { createTestWorkspace } from '../../../../test/test-workspace';

const server = await setUpTestServer();

async function createAttributeFixture() {
  const { admin } = await createTestWorkspace(server);
  const { body: tag } = await admin.post('/admin/tags', { label: 'VIP', color: 'purple' });
  const { body: field } = await admin.post('/admin/custom-fields', {
    key: 'tier',
    label: 'Tier',
    type: 'select',
    options: ['Gold', 'Silver'],
  });
  const { body: contact } = await admin.post('/contacts', {
    name: 'Layla',
    tagIds: [tag.id],
    customValues: { [field.id]: 'Gold' },
  });
  return { admin, tag, field, contactPath: `/contacts/${contact.id}` };
}

describe('tags', () => {
  it('refuses a duplicate label', async () => {
    const { admin } = await createAttributeFixture();

    const response = await admin.post('/admin/tags', { label: 'vip', color: 'green' });

    expect(response.body.error.code).toBe('duplicate_name');
  });

  it('changes only the given property', async () => {
    const { admin, tag } = await createAttributeFixture();

    await admin.patch(`/admin/tags/${tag.id}`, { color: 'green' });

    expect((await admin.get('/tags')).body.items).toEqual([{ ...tag, color: 'green' }]);
  });

  it('reports what uses a tag', async () => {
    const { admin, tag } = await createAttributeFixture();
    await createTestFlow(admin, [{ type: 'add_tag', tagId: tag.id }]);

    const response = await admin.get(`/admin/tags/${tag.id}/usage`);

    expect(response.body).toEqual({ contactCount: 1, flowNames: ['Welcome'] });
  });

  it('removes a deleted tag from contacts', async () => {
    const { admin, tag, contactPath } = await createAttributeFixture();

    await admin.delete(`/admin/tags/${tag.id}`);

    expect((await admin.get(contactPath)).body.tagIds).toEqual([]);
  });
});

describe('custom fields', () => {
  it('refuses a select field without options', async () => {
    const { admin } = await createTestWorkspace(server);

    const response = await admin.post('/admin/custom-fields', { key: 'tier', label: 'Tier', type: 'select' });

    expect(response.status).toBe(400);
  });

  it('changes only the given property', async () => {
    const { admin, field } = await createAttributeFixture();

    await admin.patch(`/admin/custom-fields/${field.id}`, { label: 'الفئة' });

    expect((await admin.get('/custom-fields')).body.items).toEqual([{ ...field, label: 'الفئة' }]);
  });

  it('refuses a value that is not an option', async () => {
    const { admin, field, contactPath } = await createAttributeFixture();

    const response = await admin.patch(contactPath, { customValues: { [field.id]: 'Bronze' } });

    expect(response.body.error).toMatchObject({ code: 'invalid_custom_value', details: { customFieldId: field.id } });
  });

  it('clears a value that is set to null', async () => {
    const { admin, field, contactPath } = await createAttributeFixture();

    const response = await admin.patch(contactPath, { customValues: { [field.id]: null } });

    expect(response.body.customValues).toEqual({});
  });

  it('keeps the values of fields that a change omits', async () => {
    const { admin, field, contactPath } = await createAttributeFixture();
    const { body: ordersField } = await admin.post('/admin/custom-fields', {
      key: 'orders',
      label: 'Orders',
      type: 'number',
    });

    const response = await admin.patch(contactPath, { customValues: { [ordersField.id]: 14 } });

    expect(response.body.customValues).toEqual({ [field.id]: 'Gold', [ordersField.id]: 14 });
  });

  it('reports what uses a field', async () => {
    const { admin, field } = await createAttributeFixture();
    await createTestFlow(admin, [
      {
        type: 'question',
        text: 'Tier?',
        choices: [],
        saveTo: { type: 'custom_field', customFieldId: field.id },
      },
    ]);

    const response = await admin.get(`/admin/custom-fields/${field.id}/usage`);

    expect(response.body).toEqual({ contactCount: 1, flowNames: ['Welcome'] });
  });

  it('erases the values of a deleted field', async () => {
    const { admin, field, contactPath } = await createAttributeFixture();

    await admin.delete(`/admin/custom-fields/${field.id}`);

    expect((await admin.get(contactPath)).body.customValues).toEqual({});
  });
});
