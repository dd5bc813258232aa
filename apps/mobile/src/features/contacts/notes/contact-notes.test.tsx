import { MAX_CONTACT_NOTE_LENGTH } from '@inbox/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setUpContactCard } from '../../../../test/contact-card';
import { COLLEAGUE_ID, createWorkspace } from '../../../../test/factories';
import { setUpFakeApi } from '../../../../test/fake-api';
import { fillField, pressButton } from '../../../../test/user-actions';

const fakeApi = setUpFakeApi();
const { fakeContacts, renderCard } = setUpContactCard(fakeApi);

describe('notes', () => {
  async function writeNote(body: string) {
    await renderCard();
    await pressButton('Add note');
    await fillField('Note', body);
  }

  async function renderNote(authorId?: string) {
    const { contact } = await renderCard();
    await screen.findByText(/No notes yet/);
    await act(async () => fakeContacts.addNote(contact.id, 'Always gift-wrap.', authorId));
    await screen.findByText('Always gift-wrap.');
  }

  it('shows a saved note', async () => {
    await writeNote('Always gift-wrap.');

    await pressButton('Save note');

    expect(await screen.findByText('Always gift-wrap.')).toBeOnTheScreen();
  });

  it('refuses a note past the length limit', async () => {
    await writeNote('a'.repeat(MAX_CONTACT_NOTE_LENGTH + 1));

    await pressButton('Save note');

    expect(screen.getByText('This note has 2001 characters. Shorten it to 2000.')).toBeOnTheScreen();
    expect(fakeContacts.notes).toEqual([]);
  });

  it('asks before leaving the card with an unsaved note', async () => {
    await writeNote('Always');
    fireEvent(screen.getByLabelText('Note'), 'accessibilityEscape');

    await pressButton('Back');

    expect(await screen.findByText('Discard your note?', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('deletes the user’s own note', async () => {
    await renderNote();
    await pressButton('Delete note');
    await screen.findByText('Delete this note?');

    await pressButton('Delete note');

    await waitFor(() => expect(fakeContacts.notes).toEqual([]));
  });

  it.each([
    ['agent', 0],
    ['admin', 1],
  ])('shows an %s %i delete buttons on a colleague’s note', async (role, expectedButtonCount) => {
    fakeApi.workspaces = [createWorkspace({ role })];

    await renderNote(COLLEAGUE_ID);

    expect(screen.queryAllByLabelText('Delete note')).toHaveLength(expectedButtonCount);
  });
});
