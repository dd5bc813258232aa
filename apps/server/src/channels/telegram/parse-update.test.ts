import { describe, expect, it } from 'vitest';
import { createTelegramMessage } from '../../../test/webhook-fixtures';
import { parseTelegramUpdate } from './parse-update';

const file = { file_id: 'file' };
const location = { latitude: 29.37, longitude: 47.97 };

describe('parseTelegramUpdate', () => {
  it.each([
    ['the largest size of a photo', { photo: [{ file_id: 'small' }, file] }, 'image'],
    ['an animation', { animation: file, document: { file_id: 'copy' } }, 'video'],
    ['a video note', { video_note: file }, 'video'],
    [
      'the thumbnail of an animated sticker',
      { sticker: { file_id: 'tgs', is_animated: true, thumbnail: file } },
      'sticker',
    ],
  ])('attaches %s', (_description, fields, expectedKind) => {
    const [event] = parseTelegramUpdate({ message: createTelegramMessage(fields) });

    expect(event.message.attachments).toMatchObject([{ kind: expectedKind, providerReference: 'file' }]);
  });

  it.each([
    ['a venue', { location, venue: { title: 'The Avenues' } }, { kind: 'location', body: 'The Avenues' }],
    ['a contact', { contact: { phone_number: '+96550001111', first_name: 'Huda' } }, { kind: 'contact_card' }],
    ['a poll', { poll: { question: 'Which?' } }, { kind: 'unsupported' }],
    ['a forward', { text: 'Hi', forward_origin: { type: 'user' } }, { origin: { type: 'forwarded' } }],
  ])('parses %s', (_description, fields, expectedMessage) => {
    const [event] = parseTelegramUpdate({ message: createTelegramMessage(fields) });

    expect(event.message).toMatchObject(expectedMessage);
  });

  it('scopes a message ID to its chat', () => {
    const [event] = parseTelegramUpdate({ message: createTelegramMessage({ text: 'Hi' }) });

    expect(event.message.providerMessageId).toBe('5001:7');
  });

  it.each([
    ['the movement of a live location', { edited_message: createTelegramMessage({ location }) }],
    ['a membership change', { my_chat_member: { chat: { id: 5001 } } }],
  ])('ignores %s', (_description, update) => {
    expect(parseTelegramUpdate(update)).toEqual([]);
  });
});
