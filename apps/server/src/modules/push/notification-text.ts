import { detectTextDirection, isolateNumberGroups, type Language, type NotificationType } from '@inbox/domain';
import type { NotificationSubject } from './notification-subject';
import { notificationTranslations } from './notification-translations';
import type { PushNotification } from './push-sender';

/** APNs and FCM refuse a payload over 4,096 bytes. JSON escaping at most doubles these sizes. */
const MAX_TITLE_BYTES = 256;
const MAX_BODY_BYTES = 1024;
const ELLIPSIS = '…';

const graphemeSegmenter = new Intl.Segmenter();

export function composeNotificationText(
  type: NotificationType,
  { contactName, actorName, messageKind, messageBody }: NotificationSubject,
  language: Language,
): Pick<PushNotification, 'title' | 'body'> {
  const { headlines, kindLabels } = notificationTranslations[language];
  const lines: string[] = [];
  if (type !== 'new_message') {
    lines.push(headlines[type](actorName));
  }
  if (messageKind !== null) {
    lines.push(messageBody?.trim() ? messageBody : kindLabels[messageKind]);
  }

  return {
    title: truncateToBytes(formatLine(contactName, language), MAX_TITLE_BYTES),
    body: truncateToBytes(lines.map((line) => formatLine(line, language)).join('\n'), MAX_BODY_BYTES),
  };
}

function formatLine(text: string, language: Language): string {
  const line = text.replace(/[\s\p{Control}]+/gu, ' ').trim();
  const interfaceDirection = language === 'ar' ? 'rtl' : 'ltr';
  return (detectTextDirection(line) ?? interfaceDirection) === 'rtl' ? isolateNumberGroups(line) : line;
}

/** Cuts between graphemes, so that a letter keeps its diacritics and an emoji stays whole. */
function truncateToBytes(text: string, maxBytes: number): string {
  if (Buffer.byteLength(text) <= maxBytes) {
    return text;
  }
  const { read: overflowIndex } = new TextEncoder().encodeInto(
    text,
    new Uint8Array(maxBytes - Buffer.byteLength(ELLIPSIS)),
  );
  const overflowingGrapheme = graphemeSegmenter.segment(text).containing(overflowIndex);
  return text.slice(0, overflowingGrapheme?.index) + ELLIPSIS;
}
