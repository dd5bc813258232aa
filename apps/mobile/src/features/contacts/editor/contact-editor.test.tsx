import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createErrorResponse, setUpFakeApi } from '../../../../test/fake-api';
import { customFields, setUpFakeContacts, tags } from '../../../../test/fake-contacts';
import { renderApp } from '../../../../test/render-app';
import { stubRoute } from '../../../../test/stub-route';
import { fillField, pressButton, pressControl, waitForPathname } from '../../../../test/user-actions';

const fakeApi = setUpFakeApi();
const fakeContacts = setUpFakeContacts(fakeApi);

async function renderNewContact() {
  await renderApp(fakeApi, { path: '/contacts' });
  await pressButton('Add');
  await fillField('Name', 'Dana Mansour');
}

async function renderEditor(overrides = {}) {
  const contact = fakeContacts.addContact({ phone: '+966550100142', ...overrides });
  const { device } = await renderApp(fakeApi, { path: `/contacts/${contact.id}` });
  await pressButton('Edit');
  await screen.findByLabelText('Orders');
  return { contact, device };
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit' });
  return fakeContacts.savedBodies[0];
}

describe('a new contact', () => {
  it('opens its card after saving', async () => {
    await renderNewContact();

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Dana Mansour' })).toBeOnTheScreen();
  });

  it('reads a national number with the workspace’s country', async () => {
    await renderNewContact();

    await fillField('Phone', '٠٥٠ ١٢٣ ٤٥٦٧');

    expect(await saveForm()).toMatchObject({ phone: '+966501234567' });
  });

  it('reads a national number with the chosen country', async () => {
    await renderNewContact();
    await fillField('Phone', '050 010 0177');
    await pressButton(/^Country/);
    await fillField('Search country or code', 'emirates');

    await pressControl('radio', /UAE/);

    expect(await saveForm()).toMatchObject({ phone: '+971500100177' });
  });

  it.each([
    ['Name', ' ', 'Enter a name.'],
    ['Phone', '05012', 'This number is too short for Saudi Arabia.'],
    ['Phone', '+97150', 'This number isn’t valid. Check it and its country code.'],
    ['Email', 'dana@example', 'Enter an email like name@example.com.'],
    ['Orders', 'twelve', 'Enter a number, like 12 or 4.5.'],
  ])('refuses the %s "%s"', async (label, text, expectedError) => {
    await renderNewContact();
    await fillField(label, text);

    await pressButton('Save');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(fakeContacts.savedBodies).toEqual([]);
  });

  it('offers the contact that has the same number', async () => {
    const { id: contactId } = fakeContacts.addContact();
    stubRoute(fakeApi, 'post', '/contacts', () => createErrorResponse(409, 'duplicate_contact', { contactId }));
    await renderNewContact();
    await pressButton('Save');

    await pressButton('Open contact');

    await waitForPathname(`/contacts/${contactId}`);
  });

  it('keeps its values when saving fails', async () => {
    stubRoute(fakeApi, 'post', '/contacts', () => createErrorResponse(500, 'internal_error'));
    await renderNewContact();

    await pressButton('Save');

    await screen.findByText(/The server ran into a problem/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana Mansour');
  });
});

describe('an existing contact', () => {
  it.each([
    { type: 'text', expectedValue: 'Oud House', editField: () => fillField('Company', ' Oud House ') },
    { type: 'number', expectedValue: 14, editField: () => fillField('Orders', '١٤') },
    { type: 'boolean', expectedValue: true, editField: () => pressControl('switch', 'Newsletter') },
    {
      type: 'select',
      expectedValue: 'Gold',
      editField: () => pressButton(/Tier/).then(() => pressControl('radio', 'Gold')),
    },
  ])('sends only the changed $type field', async ({ type, expectedValue, editField }) => {
    await renderEditor();

    await editField();

    expect(await saveForm()).toEqual({ customValues: { [customFields[type].id]: expectedValue } });
  });

  it('sends the picked day', async () => {
    const { device } = await renderEditor();
    device.datePicker.open.mockResolvedValue(new Date(1994, 2, 12, 23, 30));

    await pressButton(/Birthday/);

    expect(await saveForm()).toEqual({ customValues: { [customFields.date.id]: '1994-03-12' } });
  });

  it('clears a date', async () => {
    await renderEditor({ customValues: { [customFields.date.id]: '1994-03-12' } });

    await pressButton('Clear Birthday');

    expect(await saveForm()).toEqual({ customValues: { [customFields.date.id]: null } });
  });

  it('does not revert a colleague’s concurrent edit', async () => {
    const { contact } = await renderEditor();
    await act(async () => fakeContacts.updateContact(contact.id, { name: 'Layla Nasser', tagIds: [tags.vip.id] }));
    await screen.findByText('Layla Nasser', { includeHiddenElements: true });

    await pressControl('checkbox', 'Wholesale');

    expect(await saveForm()).toEqual({ addTagIds: [tags.wholesale.id] });
  });

  it('sends no request without a change', async () => {
    await renderEditor();

    expect(await saveForm()).toBeUndefined();
  });
});

describe('leaving', () => {
  it.each([
    ['Cancel', () => pressButton('Cancel')],
    ['the back action of Android', () => act(async () => router.back())],
    ['the pop action of the iOS swipe', () => act(async () => router.dismiss())],
  ])('asks before %s discards a change', async (_actionName, leaveEditor) => {
    await renderNewContact();

    await leaveEditor();

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('closes the editor after Discard', async () => {
    await renderNewContact();
    await pressButton('Cancel');

    await pressButton('Discard');

    await waitForPathname('/contacts');
  });

  it('closes the editor at once when a change was reverted', async () => {
    const { contact } = await renderEditor();
    await fillField('Company', 'Oud House');
    await fillField('Company', '');

    await pressButton('Cancel');

    await waitForPathname(`/contacts/${contact.id}`);
  });
});
