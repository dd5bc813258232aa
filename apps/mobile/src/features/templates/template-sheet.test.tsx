import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { waitForStoredMessage } from '../../../test/composer-actions';
import { IGNORE_BIDI_MARKS, renderConversation } from '../../../test/conversation-screen';
import { CLOSED_WINDOW } from '../../../test/factories';
import { setUpFakeApi } from '../../../test/fake-api';
import { stubList } from '../../../test/stub-route';
import { pressButton, waitForPathname } from '../../../test/user-actions';

const fakeApi = setUpFakeApi();

describe('template sheet', () => {
  const template = {
    id: '00000000-0000-4000-8000-000000000030',
    name: 'order_shipped',
    language: 'en_US',
    category: 'utility',
    approved: true,
    header: { format: 'text', text: 'Order {{order_number}}' },
    body: 'It arrives on {{delivery_date}}.',
    footer: null,
    buttons: [{ type: 'url', text: 'Track', url: 'https://example.com/track/{{1}}' }],
  };

  async function openTemplateList(templates) {
    stubList(fakeApi, '/templates', templates);
    await renderConversation(fakeApi, { conversation: CLOSED_WINDOW });
    await pressButton('Send template');
  }

  async function fillTemplate({ deliveryDate }) {
    await openTemplateList([template]);
    await pressButton(/Order shipped/);
    fireEvent.changeText(await screen.findByLabelText(/Order number/), '48190');
    fireEvent.changeText(screen.getByLabelText('Delivery date'), deliveryDate);
    fireEvent.changeText(screen.getByLabelText(/^Link for/), 'SA-1042');
  }

  it('omits templates that are not approved', async () => {
    await openTemplateList([{ ...template, approved: false }]);

    expect(await screen.findByText('No approved templates')).toBeOnTheScreen();
  });

  it('searches templates by name', async () => {
    await openTemplateList([template, { ...template, id: 'other', name: 'eid_offer' }]);

    fireEvent.changeText(await screen.findByPlaceholderText('Search templates'), 'eid off');

    await screen.findByText('Eid offer');
    expect(screen.queryByText('Order shipped')).not.toBeOnTheScreen();
  });

  it('shows the words around a positional variable with its field', async () => {
    await openTemplateList([{ ...template, body: 'It arrives on {{1}}.' }]);

    await pressButton(/Order shipped/);

    expect(await screen.findByLabelText('Field 1')).toHaveProp('accessibilityHint', 'It arrives on ____.');
  });

  it('previews the typed values', async () => {
    await fillTemplate({ deliveryDate: 'Monday' });

    expect(screen.getByText('It arrives on Monday.', IGNORE_BIDI_MARKS)).toBeOnTheScreen();
  });

  it('sends one value per variable in component order', async () => {
    await fillTemplate({ deliveryDate: 'Monday' });

    await pressButton('Send');

    const expectedFields = { templateId: template.id, templateVars: ['48190', 'Monday', 'SA-1042'] };
    await waitForStoredMessage(fakeApi, expectedFields);
  });

  it('asks before Back discards the typed values', async () => {
    await fillTemplate({ deliveryDate: 'Monday' });

    fireEvent(screen.getByLabelText('Delivery date'), 'accessibilityEscape');
    await act(async () => router.back());

    expect(await screen.findByText('Discard changes?', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('navigates back without confirmation after the template is sent', async () => {
    await fillTemplate({ deliveryDate: 'Monday' });

    await pressButton('Send');
    await act(async () => router.back());

    await waitForPathname('/');
  });

  it.each([
    [' ', 'Fill in this field.'],
    ['Monday\nor Tuesday', 'Remove line breaks, tabs and long runs of spaces.'],
  ])('refuses the value %j', async (deliveryDate, expectedError) => {
    await fillTemplate({ deliveryDate });

    await pressButton('Send');

    await screen.findByText('Complete every field to send this template.');
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });
});
