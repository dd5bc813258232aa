import type { Contact } from '@inbox/domain';
import { screen } from '@testing-library/react-native';
import type { FakeApi } from './fake-api';
import { setUpFakeContacts } from './fake-contacts';
import { renderApp } from './render-app';

export const PHONE = '+966550100142';

/** Adds the contact routes to `fakeApi`. `renderCard` creates a contact and opens its card. */
export function setUpContactCard(fakeApi: FakeApi) {
  const fakeContacts = setUpFakeContacts(fakeApi);

  async function renderCard(overrides: Partial<Contact> = {}) {
    const contact = fakeContacts.addContact({ phone: PHONE, ...overrides });
    const app = await renderApp(fakeApi, { path: `/contacts/${contact.id}` });
    await screen.findByTestId('contact-card');
    return { ...app, contact };
  }

  return { fakeContacts, renderCard };
}
