import type { Page } from '@inbox/domain';
import type { FastifyReply } from 'fastify';

const ITEM_SEPARATOR = Buffer.from(',');

/** Sends a page whose items are UTF-8 JSON. Decoding and encoding them again would take most of the request's time. */
export function sendJsonPage(reply: FastifyReply, { items, nextCursor }: Page<Buffer>): FastifyReply {
  const body = Buffer.concat([
    Buffer.from('{"items":['),
    ...items.flatMap((item, index) => (index === 0 ? [item] : [ITEM_SEPARATOR, item])),
    Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`),
  ]);
  return reply.type('application/json; charset=utf-8').send(body);
}
