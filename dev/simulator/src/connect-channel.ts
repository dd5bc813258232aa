import { z } from 'zod';
import type { SimulatedAccount } from './account';

/** An API client that is signed in as a workspace administrator. */
export interface AdminClient {
  post(path: string, body?: object): Promise<{ status: number; body: unknown }>;
}

const createdChannelSchema = z.object({ id: z.string(), webhookUrl: z.string() });
const passedTestSchema = z.object({ errorCode: z.null() });

/** Does what an administrator does: creates the channel, subscribes to webhooks and tests. Returns the channel ID. */
export async function connectChannel(admin: AdminClient, account: SimulatedAccount): Promise<string> {
  const channel = parseResponse(createdChannelSchema, await admin.post('/admin/channels', account.channelInput));
  account.webhookUrl = channel.webhookUrl;
  parseResponse(passedTestSchema, await admin.post(`/admin/channels/${channel.id}/test`));
  return channel.id;
}

function parseResponse<Body>(schema: z.ZodType<Body>, { status, body }: { status: number; body: unknown }): Body {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new Error(`Cannot connect the channel: status=${status}, body=${JSON.stringify(body)}`);
  }
  return result.data;
}
