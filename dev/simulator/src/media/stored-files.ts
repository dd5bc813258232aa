import contentDisposition from 'content-disposition';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { generateDigits } from '../random-ids';
import type { SimulatedFile } from '../schemas';
import { isLocalUrl, type SimulatorState } from '../simulator-state';

/** Returns the ID of the stored file. */
export function storeFile(state: SimulatorState, file: SimulatedFile): string {
  const fileId = generateDigits(14);
  state.filesById.set(fileId, file);
  return fileId;
}

/** Returns a URL that serves `file` without credentials, as a provider's CDN does. */
export function publishFile(state: SimulatorState, file: SimulatedFile): string {
  return `${state.url}/cdn/${storeFile(state, file)}/${encodeURIComponent(file.fileName)}`;
}

export function registerPublicFileRoute(app: FastifyInstance, state: SimulatorState): void {
  app.get<{ Params: { fileId: string } }>('/cdn/:fileId/:fileName', ({ params }, reply) =>
    sendFile(reply, state.filesById.get(params.fileId)),
  );
}

export function sendFile(reply: FastifyReply, file: SimulatedFile | undefined): FastifyReply {
  if (!file) {
    return reply.status(404).send();
  }
  return reply.type(file.mime).header('Content-Disposition', contentDisposition(file.fileName)).send(file.bytes);
}

/** Returns null when `url` is not local or does not respond with a file. */
export async function downloadFile(state: SimulatorState, url: string): Promise<SimulatedFile | null> {
  if (!isLocalUrl(state, url)) {
    return null;
  }
  const response = await fetch(url, { redirect: 'error' }).catch(() => null);
  if (!response?.ok) {
    return null;
  }
  const { parameters } = contentDisposition.parse(response.headers.get('Content-Disposition') ?? 'inline');
  return {
    bytes: Buffer.from(await response.arrayBuffer()),
    mime: response.headers.get('Content-Type') ?? 'application/octet-stream',
    fileName: parameters.filename ?? 'file',
  };
}
