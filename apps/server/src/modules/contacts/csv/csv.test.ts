import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../../test/test-server';
import { createTestWorkspace } from '../../../../test/test-workspace';

const server = await setUpTestServer();

async function parseFile(admin, file) {
  const headers = { ...admin.headers, 'Content-Type': 'text/csv' };
  const response = await fetch(`${server.url}/admin/contacts/parse-csv`, { method: 'POST', headers, body: file });
  return response.json();
}

async function importFile(admin, file) {
  const response = await admin.post('/admin/contacts/import', await parseFile(admin, file));
  return response.body;
}

async function listContacts(admin) {
  return (await admin.get('/contacts')).body.items;
}

async function createField(admin, type, label) {
  return (await admin.post('/admin/custom-fields', { key: label.toLowerCase(), label, type })).body;
}

const cleanFile = 'Name,Phone,Email\nLayla Haddad,+966501234567,layla@example.com\nخالد العتيبي,+971501234567,\n';

describe('import', () => {
  it.each([
    ['no irregularity', cleanFile],
    ['semicolons', cleanFile.replaceAll(',', ';')],
    ['tabs', cleanFile.replaceAll(',', '\t')],
    ['a byte order mark', `\ufeff${cleanFile}`],
    ['Windows line ends', cleanFile.replaceAll('\n', '\r\n')],
    ['title rows', `Customers, January\n\n${cleanFile.replaceAll(',', ';')}`],
    ['empty rows', cleanFile.replaceAll('\n', '\n,,\n\n')],
    ['a total row', `${cleanFile}Total,2,\n`],
    ['a separator row', `${cleanFile}=====,,\n`],
    ['a repeated header', `${cleanFile}Name,Phone,Email\n`],
    ['other header spellings', cleanFile.replace('Name,Phone,Email', 'FULL_NAME, Mobile No. ,E-mail (optional)')],
    ['Arabic headers', cleanFile.replace('Name,Phone,Email', 'الاسم,رقم الجوال,البريد الإلكتروني')],
    ['phone numbers saved as numbers', cleanFile.replace('+966', '').replace('+', '')],
    ['a marker for a missing value', cleanFile.replace(/,\n$/, ',N/A\n')],
  ])('reads a file with %s', async (_irregularity, file) => {
    const { admin } = await createTestWorkspace(server);

    await importFile(admin, file);

    expect(await listContacts(admin)).toMatchObject([
      { name: 'Layla Haddad', phone: '+966501234567', email: 'layla@example.com' },
      { name: 'خالد العتيبي', phone: '+971501234567', email: null },
    ]);
  });

  it.each([
    ['not_utf8', Buffer.from(cleanFile, 'utf16le')],
    ['no_rows', 'Name,Phone\n'],
    ['unclosed_quote', 'Name,Phone\n"Layla,0501234567\n'],
    ['too_many_columns', 'a,'.repeat(201)],
  ])('refuses a file with the reason %s', async (reason, file) => {
    const { admin } = await createTestWorkspace(server);

    expect(await parseFile(admin, file)).toMatchObject({ error: { code: 'invalid_csv', details: { reason } } });
  });

  it('keeps the first row of a file that has no header', async () => {
    const { admin } = await createTestWorkspace(server);

    const { rows } = await parseFile(admin, 'Layla,050 123 4567\nOmar,050 123 4568\n');

    expect(rows).toHaveLength(2);
  });

  it('changes nothing on a second import', async () => {
    const { admin } = await createTestWorkspace(server);
    const file = `${cleanFile}Emma Rossi,,emma@example.com\nDana Mansour,,\n`;
    await importFile(admin, file);

    const result = await importFile(admin, file);

    expect(result).toEqual({ createdCount: 0, updatedCount: 0, unchangedCount: 4, errors: [] });
  });

  it('merges two rows that have one phone number', async () => {
    const { admin } = await createTestWorkspace(server);

    await importFile(admin, 'Name,Phone,Email\nLayla,0501234567,\n,+966 50 123 4567,layla@example.com\n');

    expect(await listContacts(admin)).toMatchObject([{ name: 'Layla', email: 'layla@example.com' }]);
  });

  it('joins first name with last name', async () => {
    const { admin } = await createTestWorkspace(server);

    await importFile(admin, 'First name,Last name\nLayla,Haddad\n');

    expect(await listContacts(admin)).toMatchObject([{ name: 'Layla Haddad' }]);
  });

  it('reports an invalid row without stopping the others', async () => {
    const { admin } = await createTestWorkspace(server);

    const result = await importFile(admin, 'Name,Phone\n\nLayla,9.66501E+11\nOmar,0501234568\n');

    expect(result).toMatchObject({
      createdCount: 1,
      errors: [{ rowNumber: 3, header: 'Phone', value: '9.66501E+11', reason: 'phone_digits_lost' }],
    });
  });

  it('creates each missing tag once', async () => {
    const { admin } = await createTestWorkspace(server);

    await importFile(admin, 'Name,Tags\nLayla,"VIP, Riyadh"\nOmar,vip\n');

    expect((await admin.get('/tags')).body.items).toMatchObject([{ label: 'Riyadh' }, { label: 'VIP' }]);
  });

  it('infers the date order from other rows of the column', async () => {
    const { admin } = await createTestWorkspace(server);
    const field = await createField(admin, 'date', 'Birthday');

    await importFile(admin, 'Name,Birthday\nLayla,01/02/1994\nOmar,25/03/1990\n');

    const [layla] = await listContacts(admin);
    expect(layla.customValues).toEqual({ [field.id]: '1994-02-01' });
  });

  it('reports a date whose order cannot be inferred', async () => {
    const { admin } = await createTestWorkspace(server);
    await createField(admin, 'date', 'Birthday');

    const result = await importFile(admin, 'Name,Birthday\nLayla,01/02/1994\n');

    expect(result.errors).toMatchObject([{ reason: 'ambiguous_date' }]);
  });

  it('does not change a contact of another workspace by its ID', async () => {
    const { admin } = await createTestWorkspace(server);
    const { admin: otherAdmin } = await createTestWorkspace(server);
    const { body: otherContact } = await otherAdmin.post('/contacts', { name: 'Layla' });

    await importFile(admin, `Name,Contact ID\nOmar,${otherContact.id}\n`);

    expect(await listContacts(otherAdmin)).toEqual([otherContact]);
  });
});

describe('export', () => {
  async function createExportFixture() {
    const { admin } = await createTestWorkspace(server);
    const { body: tag } = await admin.post('/admin/tags', { label: 'مميز', color: 'purple' });
    const balanceField = await createField(admin, 'number', 'Balance');
    const addressField = await createField(admin, 'text', 'Address');
    await admin.post('/contacts', { name: '=1+1', phone: '0501234567', blocked: true, tagIds: [tag.id] });
    await admin.post('/contacts', {
      name: '\'=خالد "أبو فهد"',
      customValues: { [balanceField.id]: -1.234, [addressField.id]: '@home,\nRiyadh' },
    });
    return { admin, file: (await admin.get('/admin/contacts/export')).body };
  }

  it('starts with a byte order mark', async () => {
    const { admin } = await createTestWorkspace(server);

    const response = await fetch(`${server.url}/admin/contacts/export`, { headers: admin.headers });

    expect(Buffer.from(await response.arrayBuffer()).toString()).toMatch(/^\ufeff"Name"/);
  });

  it('writes a formula as text', async () => {
    const { file } = await createExportFixture();

    expect(file).toContain(`"'=1+1","'+966501234567"`);
  });

  it('imports again unchanged', async () => {
    const { admin, file } = await createExportFixture();

    const result = await importFile(admin, file);

    expect(result).toEqual({ createdCount: 0, updatedCount: 0, unchangedCount: 2, errors: [] });
  });
});
