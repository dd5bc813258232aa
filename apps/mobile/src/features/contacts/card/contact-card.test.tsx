import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PHONE, setUpContactCard } from '../../../../test/contact-card';
import { createErrorResponse, setUpFakeApi } from '../../../../test/fake-api';
import { customFields, tags } from '../../../../test/fake-contacts';
import { stubRoute } from '../../../../test/stub-route';
import { pressButton, pressControl } from '../../../../test/user-actions';

const fakeApi = setUpFakeApi();
const { fakeContacts, renderCard } = setUpContactCard(fakeApi);

describe('details', () => {
  it.each([
    ['text', 'Oud House', 'Oud House'],
    ['number', 0, '0'],
    ['date', '1994-03-12', '12 March 1994'],
    ['select', 'Gold', 'Gold'],
    ['boolean', false, 'No'],
  ])('shows a %s value', async (type, value, expectedText) => {
    await renderCard({ customValues: { [customFields[type].id]: value } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Call', `tel:${PHONE}`],
    ['Email', 'mailto:layla@example.com'],
  ])('opens the app for %s', async (actionName, expectedUrl) => {
    const { device } = await renderCard({ email: 'layla@example.com' });

    fireEvent.press(screen.getAllByText(actionName)[0]);

    expect(device.links.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('copies the phone number without formatting', async () => {
    const { device } = await renderCard();

    await pressButton(/\+966 55 010 0142/);

    expect(device.clipboard.copyText).toHaveBeenCalledWith(PHONE);
  });
});

describe('tags', () => {
  it.each([
    ['Wholesale', { addTagIds: [tags.wholesale.id] }],
    ['VIP', { removeTagIds: [tags.vip.id] }],
  ])('sends only the toggled tag %s', async (label, expectedBody) => {
    await renderCard({ tagIds: [tags.vip.id] });
    await pressButton('Add tag');

    await pressControl('checkbox', label);

    await waitFor(() => expect(fakeContacts.savedBodies).toEqual([expectedBody]));
  });

  it('reverts a toggle that the server rejects', async () => {
    stubRoute(fakeApi, 'patch', '/contacts/:id', () => createErrorResponse(500, 'internal_error'));
    await renderCard();
    await pressButton('Add tag');

    await pressControl('checkbox', 'VIP');

    await screen.findByText(/The server ran into a problem/);
    expect(screen.getByRole('checkbox', { name: 'VIP' })).not.toBeChecked();
  });
});

describe('blocking', () => {
  it('blocks after a confirmation', async () => {
    await renderCard();
    await pressButton('Block contact');
    await screen.findByText(/Their messages are kept/);

    await pressButton('Block contact');

    await waitFor(() => expect(fakeContacts.savedBodies).toEqual([{ blocked: true }]));
  });

  it('undoes an unblock', async () => {
    await renderCard({ blocked: true });
    await pressButton('Unblock');

    await pressButton('Undo');

    await waitFor(() => expect(fakeContacts.savedBodies).toEqual([{ blocked: false }, { blocked: true }]));
  });
});
