import { createMessage } from '../../../../test/factories';
import { canQuoteMessage, getFailureAction } from './message-permissions';

const unrestricted = { channelType: 'whatsapp', sendRestriction: null };

it.each([
  [{}, {}, 'resend'],
  [{ errorCode: 'recipient_opted_out' }, {}, null],
  [{ senderType: 'bot' }, {}, null],
  [{ errorCode: 'window_closed' }, {}, 'resend'],
  [{ errorCode: 'window_closed' }, { sendRestriction: 'window_closed' }, 'send_template'],
  [{}, { sendRestriction: 'window_closed', channelType: 'instagram' }, null],
  [{ kind: 'template' }, { sendRestriction: 'window_closed' }, 'resend'],
  [{ kind: 'template' }, { sendRestriction: 'contact_blocked' }, null],
  [{ kind: 'note' }, { sendRestriction: 'contact_blocked' }, 'resend'],
])('selects the failure action for %j under %j', (messageOverrides, conditionOverrides, expectedAction) => {
  const failure = { senderType: 'user', status: 'failed', errorCode: 'provider_rejected' };
  const message = createMessage({ ...failure, ...messageOverrides });

  expect(getFailureAction(message, { ...unrestricted, ...conditionOverrides })).toBe(expectedAction);
});

it.each([
  [{}, true],
  [{ kind: 'note' }, false],
  [{ status: 'failed' }, false],
  [{ unsentAt: '2027-01-09T10:00:00.000Z' }, false],
])('decides whether a message with %j can be quoted', (overrides, expectedResult) => {
  expect(canQuoteMessage(createMessage(overrides), unrestricted)).toBe(expectedResult);
});
