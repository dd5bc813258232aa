import type { CustomerMessageEvent, EchoEvent, InboundEvent } from '../../channels/inbound-event';

type MessageEvent = CustomerMessageEvent | EchoEvent;

/** The events of a sequence are applied in order. The sequences of a stage are independent of each other. */
type EventStage = InboundEvent[][];

/** Orders a webhook's events so that each customer's messages keep their order and precede the changes to them. */
export function planEventStages(events: InboundEvent[]): EventStage[] {
  // An identity change joins the messages of two identifiers, so those are no longer independent.
  if (events.some(({ type }) => type === 'identity_change')) {
    return [[events]];
  }

  const messageEvents = events.filter(isMessageEvent);
  const otherEvents = events.filter((event) => !isMessageEvent(event));
  return [
    groupEvents(sortByTimestamp(messageEvents), ({ customer }) => customer.externalUserId ?? customer.externalPhone),
    groupEvents(otherEvents, (event) => ('providerMessageId' in event ? event.providerMessageId : null)),
  ];
}

function isMessageEvent(event: InboundEvent): event is MessageEvent {
  return event.type === 'message' || event.type === 'echo';
}

function sortByTimestamp(events: MessageEvent[]): MessageEvent[] {
  const getTime = ({ message }: MessageEvent): number => message.timestamp?.getTime() ?? Number.MAX_SAFE_INTEGER;
  return events.toSorted((first, second) => getTime(first) - getTime(second));
}

function groupEvents<Event>(events: Event[], getKey: (event: Event) => string | null): Event[][] {
  const groupsByKey = new Map<string | null, Event[]>();
  for (const event of events) {
    const key = getKey(event);
    const group = groupsByKey.get(key) ?? [];
    group.push(event);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}
