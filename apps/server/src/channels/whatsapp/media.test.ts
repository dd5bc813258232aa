import { describe, expect, it, vi } from 'vitest';
import { ProviderError } from '../provider-error';
import { downloadMedia, uploadMedia } from './media';

function createMediaSource(url) {
  return {
    graph: { headers: { Authorization: 'Bearer token' }, get: async () => ({ url }) },
    graphUrl: 'https://graph.facebook.com',
    fetchMedia: vi.fn(async () => new Response('bytes')),
  };
}

describe('downloadMedia', () => {
  it('sends the access token to Meta’s media host', async () => {
    const source = createMediaSource('https://lookaside.fbsbx.com/attachments/1');

    await downloadMedia(source, '1');

    expect(source.fetchMedia.mock.calls[0][1].headers).toEqual({ Authorization: 'Bearer token' });
  });

  it.each(['https://files.example/1', 'https://fbsbx.com.example/1', 'http://lookaside.fbsbx.com/1'])(
    'makes no request to %s',
    async (url) => {
      const source = createMediaSource(url);

      await downloadMedia(source, '1');

      expect(source.fetchMedia).not.toHaveBeenCalled();
    },
  );
});

describe('uploadMedia', () => {
  it('reports an upload with an unknown outcome as retryable', async () => {
    const graph = { post: () => Promise.reject(new ProviderError({ outcome: 'unknown' }, 'Timeout')) };
    const attachment = { kind: 'image', mime: 'image/jpeg', fileName: 'photo.jpg', blob: new Blob(['bytes']) };

    await expect(uploadMedia(graph, '1', attachment)).rejects.toMatchObject({ failure: { outcome: 'retryable' } });
  });
});
