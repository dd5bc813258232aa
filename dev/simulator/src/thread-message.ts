import type { SimulatedFile } from './schemas';

export interface MessageButton {
  text: string;
  payload: string;
}

/** What the customer's phone shows for a message. */
export interface ThreadMessageContent {
  /** Set when the sender chooses the ID instead of the provider. */
  id?: string;
  kind: string;
  text?: string;
  file?: SimulatedFile;
  buttons?: MessageButton[];
  quotedMessageId?: string;
  /** The value that the provider returns in the statuses or the echo of this message. */
  callbackData?: string;
}

export interface ThreadMessage extends ThreadMessageContent {
  id: string;
  sender: 'customer' | 'business';
  sentAt: Date;
}
