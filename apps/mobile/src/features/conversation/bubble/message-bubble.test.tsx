import { fireEvent, screen } from '@testing-library/react-native';
import { IGNORE_BIDI_MARKS, renderConversation } from '../../../../test/conversation-screen';
import { COLLEAGUE_ID, getTimeInMinutes, USER_ID } from '../../../../test/factories';
import { setUpFakeApi } from '../../../../test/fake-api';

const fakeApi = setUpFakeApi();

describe('bubbles', () => {
  const location = { type: 'location', latitude: 24.7, longitude: 46.6, name: 'Kingdom Centre', address: null };
  const contactCard = { type: 'contact_card', cards: [{ name: 'Hana', phones: ['+966550100118'], emails: [] }] };
  const order = { type: 'order', items: [{ productId: 'OUD-50', quantity: 2, unitPrice: 320, currency: 'SAR' }] };
  const template = { type: 'template', header: null, footer: null, buttons: [{ text: 'Track order', url: null }] };

  it.each([
    ['Unsupported message', { kind: 'unsupported', body: null }],
    ['This message was unsent', { body: null, unsentAt: getTimeInMinutes(0) }],
    ['Edited', { editedAt: getTimeInMinutes(0) }],
    ['👍', { direction: 'out', reaction: '👍' }],
    ['Omar', { direction: 'out', senderUserId: COLLEAGUE_ID }],
    ['Bot', { direction: 'out', senderType: 'bot', senderUserId: null }],
    ['WhatsApp app', { direction: 'out', senderType: 'external_app', senderUserId: null }],
    ['Only your team sees this', { direction: 'out', kind: 'note', content: { type: 'note', mentionedUserIds: [] } }],
    ['Delivery', { direction: 'out', content: { type: 'choices', labels: ['Delivery', 'Returns'] } }],
    ['Track order', { direction: 'out', kind: 'template', content: template }],
    ['Tapped a button', { content: { type: 'button_reply', payload: null } }],
    ['Kingdom Centre', { kind: 'location', body: 'Kingdom Centre', content: location }],
    ['+966 55 010 0118', { kind: 'contact_card', body: 'Hana', content: contactCard }],
    ['2 × OUD-50', { kind: 'order', content: order }],
    ['Bottle size', { content: { type: 'form_reply', fields: [{ name: 'bottle_size', value: '50 ml' }] } }],
    ['Eid offers', { body: null, content: { type: 'link', title: 'Eid offers', url: null } }],
    ['Eid sale', { origin: { type: 'ad', headline: 'Eid sale', body: null, url: null } }],
    ['Replied to your story', { origin: { type: 'story_reply', url: null } }],
    ['Mentioned you in their story', { body: null, origin: { type: 'story_mention', url: null } }],
    ['OUD-50', { origin: { type: 'product', productId: 'OUD-50' } }],
    ['Forwarded', { origin: { type: 'forwarded' } }],
  ])('shows "%s"', async (expectedText, message) => {
    await renderConversation(fakeApi, { messages: [message] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['en', 'Assigned to Omar by Sara', { type: 'assignee_changed', assigneeId: COLLEAGUE_ID }],
    ['en', 'Sara took this conversation', { type: 'assignee_changed', assigneeId: USER_ID }],
    ['en', 'Sara took over from the bot', { type: 'bot_takeover' }],
    ['en', 'Flow “Welcome” started by Sara', { type: 'flow_started', flowName: 'Welcome' }],
    ['en', 'Resolved by Sara', { type: 'status_changed', status: 'resolved' }],
    ['ar', 'تم حلّ المحادثة بواسطة Sara', { type: 'status_changed', status: 'resolved' }],
  ])('renders a system message in %s as "%s"', async (language, expectedText, event) => {
    const message = { direction: 'out', kind: 'system', body: null, content: { type: 'system', event } };

    await renderConversation(fakeApi, { messages: [message], language });

    expect(await screen.findByText(expectedText, IGNORE_BIDI_MARKS)).toBeOnTheScreen();
  });

  it.each([
    ['https://example.com/oud', { body: 'See example.com/oud' }],
    ['tel:+966501234567', { body: 'Call 050 123 4567' }],
    ['https://www.google.com/maps/search/?api=1&query=24.7,46.6', { kind: 'location', content: location }],
  ])('opens %s', async (expectedUrl, message) => {
    const { device } = await renderConversation(fakeApi, { messages: [message] });

    fireEvent.press(screen.getByRole('link'));

    expect(device.links.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it.each([
    ['text', {}],
    ['location', { kind: 'location', content: location }],
  ])('opens the menu of a %s message for a screen reader', async (_description, message) => {
    await renderConversation(fakeApi, {
      messages: [{ ...message, createdAt: new Date('2027-01-09T10:00').toISOString() }],
    });

    fireEvent(screen.getByText('10:00'), 'accessibilityAction');

    expect(await screen.findByRole('menuitem', { name: 'Reply' })).toBeOnTheScreen();
  });

  it('does not link a URL with an app scheme', async () => {
    await renderConversation(fakeApi, { messages: [{ content: { type: 'link', title: 'Gift', url: 'bank://pay' } }] });

    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  });

  describe.each(['en', 'ar'])('with the %s interface', (language) => {
    const orderText = 'طلبك SA-1042 مع Aramex، اتصل على +966 50 123 4567';

    it.each([orderText, 'iPhone 15 متوفر عندكم؟'])('lays out "%s" right to left', async (body) => {
      await renderConversation(fakeApi, { messages: [{ body }], language });

      expect(screen.getByText(body, IGNORE_BIDI_MARKS)).toHaveStyle({ writingDirection: 'rtl' });
    });

    it('isolates a phone number inside Arabic text', async () => {
      await renderConversation(fakeApi, { messages: [{ body: orderText }], language });

      expect(screen.getByRole('link')).toHaveTextContent('\u2066+966 50 123 4567\u2069');
    });
  });
});
