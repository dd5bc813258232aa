import { expect, it } from 'vitest';
import { renderSavedReply } from './saved-reply-variables';

it.each([
  ['Hi {{contact.firstName}}', 'Hi Layla'],
  ['From {{ agent.name }}', 'From Sara Aziz'],
  ['Order {{order.id}}', 'Order {{order.id}}'],
])('renders "%s" as "%s"', (body, expectedText) => {
  expect(renderSavedReply(body, { contact: 'Layla Haddad', agent: 'Sara Aziz' })).toBe(expectedText);
});
