import { isDeepStrictEqual } from 'node:util';
import type {
  CustomerMessageEvent,
  EchoEvent,
  InboundCustomer,
  InboundEvent,
  StatusEvent,
} from '../../channels/inbound-event';
import { hasCommonIdentifier } from './customers/identity-matching';

type MessageEvent = CustomerMessageEvent | EchoEvent;

/** Consecutive customer messages or statuses, which are stored together, or one event of another type. */
export type IngestStep =
  | { type: 'messages'; events: CustomerMessageEvent[] }
  | { type: 'statuses'; events: StatusEvent[] }
  | Exclude<InboundEvent, CustomerMessageEvent | StatusEvent>;

/** Sorts messages by time, and puts them before the events that can refer to them. */
export function orderEvents(events: InboundEvent[]): InboundEvent[] {
  // An identity change decides which customer the messages before and after it belong to.
  if (events.some(({ type }) => type === 'identity_change')) {
    return events;
  }
  return [...sortByTimestamp(events.filter(isMessageEvent)), ...events.filter((event) => !isMessageEvent(event))];
}

/** Keeps the order of `events`. Within a step, all the messages of a customer describe that customer identically. */
export function groupIntoSteps(events: InboundEvent[]): IngestStep[] {
  const steps: IngestStep[] = [];
  for (const event of events) {
    const lastStep = steps.at(-1);
    if (
      event.type === 'message' &&
      lastStep?.type === 'messages' &&
      !changesCustomer(lastStep.events, event.customer)
    ) {
      lastStep.events.push(event);
    } else if (event.type === 'status' && lastStep?.type === 'statuses') {
      lastStep.events.push(event);
    } else {
      steps.push(createStep(event));
    }
  }
  return steps;
}

function createStep(event: InboundEvent): IngestStep {
  if (event.type === 'message') {
    return { type: 'messages', events: [event] };
  }
  return event.type === 'status' ? { type: 'statuses', events: [event] } : event;
}

function isMessageEvent(event: InboundEvent): event is MessageEvent {
  return event.type === 'message' || event.type === 'echo';
}

function sortByTimestamp(events: MessageEvent[]): MessageEvent[] {
  const getTime = ({ message }: MessageEvent): number => message.timestamp?.getTime() ?? Number.MAX_SAFE_INTEGER;
  return events.toSorted((first, second) => getTime(first) - getTime(second));
}

function changesCustomer(earlierEvents: CustomerMessageEvent[], customer: InboundCustomer): boolean {
  return earlierEvents.some(
    (event) => hasCommonIdentifier(event.customer, customer) && !isDeepStrictEqual(event.customer, customer),
  );
}
