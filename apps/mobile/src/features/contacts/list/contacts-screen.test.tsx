import { DEFAULT_PAGE_SIZE } from '@inbox/domain';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { http } from 'msw';
import { createErrorResponse, SERVER_URL, setUpFakeApi } from '../../../../test/fake-api';
import { setUpFakeContacts, tags } from '../../../../test/fake-contacts';
import { renderApp, waitForQueries } from '../../../../test/render-app';
import { fillField, pressButton } from '../../../../test/user-actions';
import { selectListedContact } from '../../../store/contacts/contact-cache';
import { preferencesChanged } from '../../../store/preferences/preferences-slice';

const SEARCH_LABEL = 'Search name, phone or email';

const fakeApi = setUpFakeApi();
const fakeContacts = setUpFakeContacts(fakeApi);

async function renderList() {
  const dana = fakeContacts.addContact({ name: 'Dana Mansour', tagIds: [tags.vip.id], phone: '+971500100177' });
  fakeContacts.addContact({ name: 'Hana Saleh', blocked: true });
  const app = await renderApp(fakeApi, { path: '/contacts' });
  await screen.findByText('Hana Saleh');
  return { ...app, dana };
}

function waitForRows(...expectedNames: string[]) {
  return waitFor(() => {
    const names = ['Dana Mansour', 'Hana Saleh'].filter((name) => screen.queryByText(name));
    expect(names).toEqual(expectedNames);
  });
}

describe('filters', () => {
  it('searches on the server', async () => {
    await renderList();

    await fillField(SEARCH_LABEL, 'Saleh');

    await waitForRows('Hana Saleh');
  });

  it.each([
    ['VIP', 'Dana Mansour'],
    ['Blocked', 'Hana Saleh'],
  ])('filters by %s', async (chipLabel, expectedName) => {
    await renderList();

    fireEvent.press(await screen.findByLabelText(chipLabel));

    await waitForRows(expectedName);
  });

  it('shows the selected tag on a contact that has several', async () => {
    fakeContacts.addContact({ name: 'Dana Mansour', tagIds: [tags.vip.id, tags.wholesale.id] });
    await renderApp(fakeApi, { path: '/contacts' });

    await pressButton('Wholesale');

    expect(await within(screen.getByTestId('contact-list')).findByText('Wholesale')).toBeOnTheScreen();
  });

  it('restores every row when the filters are cleared', async () => {
    await renderList();
    await pressButton('Wholesale');

    await pressButton('Clear filters');

    await waitForRows('Dana Mansour', 'Hana Saleh');
  });
});

describe('placeholders', () => {
  it('explains an empty workspace', async () => {
    await renderApp(fakeApi, { path: '/contacts' });

    expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
  });

  it('loads the rows after Retry', async () => {
    let isFailing = true;
    fakeApi.use(
      http.get(`${SERVER_URL}/contacts`, () => (isFailing ? createErrorResponse(400, 'invalid_cursor') : undefined)),
    );
    fakeContacts.addContact({ name: 'Dana Mansour' });
    await renderApp(fakeApi, { path: '/contacts' });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    isFailing = false;

    fireEvent.press(retryButton);

    await waitForRows('Dana Mansour');
  });
});

describe('a list of several pages', () => {
  async function renderLongList(language = 'en') {
    const contacts = Array.from({ length: DEFAULT_PAGE_SIZE * 3 }, (_, index) =>
      fakeContacts.addContact({ name: `Customer ${100 + index}` }),
    );
    const { store } = await renderApp(fakeApi, { path: '/contacts', language });
    await screen.findByText('Customer 100');
    await waitForQueries(store);
    return { store, contacts };
  }

  it.each(['en', 'ar'])('requests the order of the %s interface', async (language) => {
    await renderLongList(language);

    expect(fakeContacts.listQueries.at(-1).get('language')).toBe(language);
  });

  it('loads the next page at the end of the list', async () => {
    const { store, contacts } = await renderLongList();

    fireEvent(screen.getByTestId('contact-list'), 'endReached');

    await waitFor(() => expect(selectListedContact(store.getState(), contacts[DEFAULT_PAGE_SIZE].id)).toBeDefined());
  });

  it.each([
    { language: 'en', name: 'Adam', position: 'within', expectedRequestCount: 1 },
    { language: 'en', name: 'أحمد', position: 'after', expectedRequestCount: 0 },
    { language: 'ar', name: 'أحمد', position: 'within', expectedRequestCount: 1 },
    { language: 'ar', name: 'Zaid', position: 'after', expectedRequestCount: 0 },
  ])(
    'sends $expectedRequestCount requests for a contact $position the loaded pages in $language',
    async ({ language, name, expectedRequestCount }) => {
      const { store } = await renderLongList(language);
      fakeContacts.listQueries = [];

      await act(async () => fakeContacts.addContact({ name }));

      await waitForQueries(store);
      expect(fakeContacts.listQueries).toHaveLength(expectedRequestCount);
    },
  );
});

describe('live updates', () => {
  it('shows a colleague’s change of name', async () => {
    const { dana } = await renderList();

    await act(async () => fakeContacts.updateContact(dana.id, { name: 'Dana Nasser' }));

    expect(await screen.findByText('Dana Nasser')).toBeOnTheScreen();
  });

  it('drops a contact that a colleague deleted', async () => {
    const { dana } = await renderList();

    await act(async () => fakeContacts.removeContact(dana.id));

    await waitForRows('Hana Saleh');
  });

  it('reloads after a bulk change', async () => {
    const { dana } = await renderList();
    fakeContacts.contactsById.delete(dana.id);

    await act(async () => fakeApi.publish({ type: 'resource.changed', payload: { resource: 'contacts' } }));

    await waitForRows('Hana Saleh');
  });
});

describe('after a restart without a connection', () => {
  beforeEach(async () => {
    const { device } = await renderList();
    fakeApi.isReachable = false;
    await act(async () => device.network.setOnline(false));
    await renderApp(fakeApi, { path: '/contacts', device });
  });

  it('shows the cached rows', async () => {
    await waitForRows('Dana Mansour', 'Hana Saleh');
  });

  it('searches the cached rows', async () => {
    await fillField(SEARCH_LABEL, '٠٥٠٠١٠');

    await waitForRows('Dana Mansour');
  });

  it('opens the card of a cached row', async () => {
    await pressButton(/Dana Mansour/);

    expect(await screen.findByRole('heading', { name: 'Dana Mansour' })).toBeOnTheScreen();
  });

  it('explains why Add is disabled', async () => {
    await pressButton('Add');

    expect(await screen.findByText('You’re offline. Connect to the internet to do this.')).toBeOnTheScreen();
  });
});

it('shows the cached rows after a language switch while offline', async () => {
  const { device } = await renderList();
  fakeApi.isReachable = false;
  await act(async () => device.network.setOnline(false));
  const { store } = await renderApp(fakeApi, { path: '/contacts', device });

  await act(async () => store.dispatch(preferencesChanged({ locale: 'ar' })));

  await waitForQueries(store);
  expect(screen.getByText('Dana Mansour')).toBeOnTheScreen();
});
