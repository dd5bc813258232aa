/** A Telegram `message_id` is unique only within its chat. */
export function toProviderMessageId(chatId: string, messageId: number): string {
  return `${chatId}:${messageId}`;
}

/** Returns undefined for the ID of a button tap, which is not a message in the chat. */
export function toTelegramMessageId(providerMessageId: string | null): number | undefined {
  const messageId = /^-?\d+:(\d+)$/.exec(providerMessageId ?? '')?.[1];
  return messageId === undefined ? undefined : Number(messageId);
}
