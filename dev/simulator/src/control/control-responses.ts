import type { SimulatedAccount } from '../account';
import type { SimulatedCustomer } from '../customer';
import type { CustomerContentKind, Fault, ProviderType } from '../schemas';
import type { MessageButton, ThreadMessage } from '../thread-message';

export interface MessageResponse {
  id: string;
  sender: ThreadMessage['sender'];
  sentAt: string;
  kind: string;
  text: string | null;
  file: { mime: string; fileName: string } | null;
  buttons: MessageButton[];
  quotedMessageId: string | null;
}

export interface CustomerResponse {
  id: string;
  name: string;
  phone: string | null;
  lastMessage: MessageResponse | null;
}

export interface AccountResponse {
  id: string;
  type: ProviderType;
  name: string;
  address: string;
  channelInput: SimulatedAccount['channelInput'];
  isTokenRevoked: boolean;
  faults: Fault[];
  contentKinds: CustomerContentKind[];
  supportsEchoes: boolean;
  customers: CustomerResponse[];
}

export function serializeMessage(message: ThreadMessage): MessageResponse {
  return {
    id: message.id,
    sender: message.sender,
    sentAt: message.sentAt.toISOString(),
    kind: message.kind,
    text: message.text ?? null,
    file: message.file ? { mime: message.file.mime, fileName: message.file.fileName } : null,
    buttons: message.buttons ?? [],
    quotedMessageId: message.quotedMessageId ?? null,
  };
}

export function serializeCustomer({ id, name, phone, messages }: SimulatedCustomer): CustomerResponse {
  const lastMessage = messages.at(-1);
  return { id, name, phone, lastMessage: lastMessage ? serializeMessage(lastMessage) : null };
}

export function serializeAccount(account: SimulatedAccount): AccountResponse {
  return {
    id: account.externalId,
    type: account.type,
    name: account.name,
    address: account.address,
    channelInput: account.channelInput,
    isTokenRevoked: account.isTokenRevoked,
    faults: account.faults,
    contentKinds: account.provider.contentKinds,
    supportsEchoes: account.provider.createEchoPayload !== undefined,
    customers: account.customers.map(serializeCustomer),
  };
}
