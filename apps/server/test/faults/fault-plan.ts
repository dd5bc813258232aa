import { range } from 'es-toolkit/math';
import fc from 'fast-check';

export const PROVIDER_TYPES = ['whatsapp', 'messenger', 'instagram', 'telegram', 'other'];
export const REPLICA_COUNT = 2;
/** In a round, each active customer writes this many messages and is sent as many replies. */
export const EXCHANGE_LENGTH = 5;
const WEBHOOK_FAULT_COUNT = 1000;

/** The delay exceeds the server's 30-second timeout for a text. */
const TIMEOUT_FAULT = { type: 'delay_response', delayMs: 35_000 };
const DROPPED_RESPONSE_FAULT = { type: 'drop_response' };
/** The providers respond to these with 429 and with 503. */
const REJECTION_FAULTS = [
  { type: 'reject', reason: 'rate_limited' },
  { type: 'reject', reason: 'server_error' },
];

/** The same options give the same traffic and faults. How they interleave depends on timing. */
export function createFaultPlan({ seed, roundCount, customerCount, customersPerRound }) {
  const messagesPerRound = customersPerRound * EXCHANGE_LENGTH * 2;
  const roundArbitrary = fc.record({
    customerIndexes: createSelectionArbitrary(range(customerCount), customersPerRound),
    webhookOrder: createSelectionArbitrary(range(EXCHANGE_LENGTH)),
    statusOrder: createSelectionArbitrary(['sent', 'delivered', 'read']),
    replicaIndex: fc.nat(REPLICA_COUNT - 1),
    messagesBeforeKill: fc.nat(messagesPerRound / 2),
    messagesBeforeTermination: fc.nat(messagesPerRound / 2),
  });
  const webhookFaultArbitrary = fc.record({
    delayMs: fc.nat(30),
    isDuplicated: fc.constantFrom(true, false, false, false),
    duplicateDelayMs: fc.oneof(fc.constant(0), fc.nat(2000)),
  });

  const rounds = fc.sample(roundArbitrary, { seed, numRuns: roundCount, unbiased: true });
  return {
    customerCount,
    messageCount: roundCount * messagesPerRound,
    rounds: rounds.map((round, roundIndex) => ({ ...round, sendFaultsByProvider: listSendFaults(roundIndex) })),
    webhookFaults: fc.sample(webhookFaultArbitrary, { seed, numRuns: WEBHOOK_FAULT_COUNT, unbiased: true }),
  };
}

/** Every provider rejects sends in each round. The timeout and the dropped response rotate among the providers. */
function listSendFaults(roundIndex) {
  return PROVIDER_TYPES.map((_type, providerIndex) => {
    const rotationIndex = (roundIndex + providerIndex) % PROVIDER_TYPES.length;
    const responseFault = [TIMEOUT_FAULT, DROPPED_RESPONSE_FAULT][rotationIndex];
    return responseFault === undefined ? REJECTION_FAULTS : [...REJECTION_FAULTS, responseFault];
  });
}

function createSelectionArbitrary(items, length = items.length) {
  return fc.shuffledSubarray(items, { minLength: length, maxLength: length });
}
