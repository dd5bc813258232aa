import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS, setUpMessagingServer } from '../../../test/messaging-server';

const { server, createThread, recordPushes } = await setUpMessagingServer();

describe('the reply window reminder', () => {
  it.each([
    [22, []],
    [23.5, ['window_closing']],
    [25, []],
  ])('after %d hours gives the pushes %j', async (hourCount, expectedTypes) => {
    const { agent } = await createThread();
    const getPushTypes = await recordPushes(agent);

    await server.advanceClock(hourCount * HOUR_MS);

    expect(await getPushTypes()).toEqual(expectedTypes);
  });

  it('is sent once per window', async () => {
    const { agent } = await createThread();
    await server.advanceClock(23.5 * HOUR_MS);
    const getPushTypes = await recordPushes(agent);

    await server.advanceClock(MINUTE_MS);

    expect(await getPushTypes()).toEqual([]);
  });

  it('is not sent for an answered conversation', async () => {
    const { agent, deliverMessage } = await createThread();
    await deliverMessage();
    const getPushTypes = await recordPushes(agent);

    await server.advanceClock(23.5 * HOUR_MS);

    expect(await getPushTypes()).toEqual([]);
  });
});
