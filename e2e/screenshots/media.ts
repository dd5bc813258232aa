import { createSampleFile } from '@inbox/simulator';
import { pickFiles } from '../harness/file-picker';
import { expect } from '../harness/fixtures';
import { suspendRequest } from '../harness/route-handlers';
import { scene } from '../harness/scene';
import { startTouch } from '../harness/touch';

const OVERSIZE_VIDEO_BYTES = 18_000_000;
const UPLOAD_BYTES_PER_SEC = 3000;
const RECORDING_LIMIT_MS = 300_000;
const photoQuestion = [
  { from: 'customer', attachments: [{ kind: 'image' }] },
  { from: 'customer', body: 'Is this one back in stock?' },
];

const mediaScene = scene.extend({
  /** Returns the page, and a function that finds a button by its translation key. */
  openConversation: ({ workspace, openApp, t }, use) =>
    use(async ({ messages = photoQuestion, permissions = [] } = {}) => {
      const { id } = await workspace.seedConversation({ assignee: workspace.agent, messages });
      const page = await openApp(workspace.agent, { path: `/conversations/${id}`, permissions });
      return { page, getButton: (key, values) => page.getByRole('button', { name: t(key, values), exact: true }) };
    }),
});

/** Shows a portrait crop of `image` in place of Chromium's test pattern. */
function replaceCameraImage(page, image) {
  return page.evaluate(async (bytes) => {
    const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    const canvas = Object.assign(document.createElement('canvas'), { width: 1350, height: 1800 });
    setInterval(() => canvas.getContext('2d').drawImage(bitmap, -525, 0, 2400, 1800), 500);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, Array.from(image.bytes));
}

async function throttleUploads(page) {
  const session = await page.context().newCDPSession(page);
  const conditions = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: UPLOAD_BYTES_PER_SEC };
  await session.send('Network.emulateNetworkConditions', conditions);
}

mediaScene('camera', { tag: '@narrow' }, async ({ openConversation, capture, t }) => {
  const { page, getButton } = await openConversation({ permissions: ['camera'] });

  await getButton('media:recorder.record').tap();
  await getButton('common:notNow').waitFor();
  await capture(page, 'microphone-denied');
  await getButton('common:notNow').tap();

  await replaceCameraImage(page, await createSampleFile('image'));
  await getButton('media:camera.title').tap();
  await getButton('media:camera.flash.off').tap();
  await expect(getButton('media:camera.takePhoto')).toBeEnabled();
  await capture(page, 'viewfinder');

  await getButton('media:camera.takePhoto').tap();
  await page.getByLabel(t('media:preview.caption')).waitFor();
  await capture(page, 'camera-preview');

  const json = { error: { code: 'payload_too_large', message: 'Request body is too large' } };
  await page.route('**/media?*', (route) => route.fulfill({ status: 413, json }), { times: 1 });
  await getButton('common:send').tap();
  await getButton('conversation:message.resend').waitFor();
  await capture(page, 'upload-failed');

  await throttleUploads(page);
  await getButton('conversation:message.resend').tap();
  await page.getByText(new RegExp(t('media:sizes.progress', { transferred: '[1-9]\\d*', total: '' }))).waitFor();
  await capture(page, 'uploading');
});

mediaScene('recorder', { tag: '@narrow' }, async ({ openConversation, capture, t }) => {
  const { page, getButton } = await openConversation({ permissions: ['microphone'] });

  await getButton('media:camera.title').tap();
  await getButton('common:notNow').waitFor();
  await capture(page, 'camera-denied');
  await getButton('common:notNow').tap();
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  const startTimeMs = Date.now();
  const touch = await startTouch(getButton('media:recorder.record'));
  await expect(page.getByRole('timer')).toHaveText(/[4-9]/);
  await capture(page, 'recording');

  const { x: buttonX } = await getButton('media:recorder.record').boundingBox();
  const cancelOffset = buttonX > page.viewportSize().width / 2 ? -130 : 130;
  await touch.moveBy({ x: cancelOffset });
  await capture(page, 'about-to-cancel');

  await touch.moveBy({ x: -cancelOffset, y: -130 });
  await touch.release();
  await getButton('media:recorder.stop').waitFor();
  await capture(page, 'recording-locked');

  await page.clock.setSystemTime(startTimeMs + RECORDING_LIMIT_MS);
  await page.getByText(t('media:recorder.stopReasons.limit')).waitFor();
  await capture(page, 'recording-limit');

  await getButton('media:recorder.delete').tap();
  await getButton('media:recorder.record').tap();
  await page.getByText(t('media:recorder.tooShort')).waitFor();
  await capture(page, 'recording-too-short');
});

mediaScene('pickers', { tag: '@narrow' }, async ({ openConversation, capture, t }) => {
  const { page, getButton } = await openConversation();
  const largeVideo = { fileName: 'IMG_2041.mov', mime: 'video/quicktime', bytes: Buffer.alloc(OVERSIZE_VIDEO_BYTES) };
  const files = [await createSampleFile('image'), await createSampleFile('video'), largeVideo];

  await getButton('media:attach.title').tap();
  await page.getByText(t('media:attach.photosOrVideos')).waitFor();
  await capture(page, 'attach-sheet');

  await pickFiles(page.getByText(t('media:attach.photosOrVideos')), files);
  await getButton('media:attach.continueWithOthers').waitFor();
  await capture(page, 'file-too-large');

  await getButton('media:attach.continueWithOthers').tap();
  await page.getByLabel(t('media:preview.caption')).fill('The 50 ml bottle');
  await capture(page, 'selection-preview');

  await page.route('**/media?*', suspendRequest);
  await getButton('media:preview.sendMany', { fileCount: 2 }).tap();
  await getButton('media:attach.title').tap();
  await pickFiles(page.getByText(t('conversation:kinds.document')), [await createSampleFile('document')]);
  await getButton('common:send').waitFor();
  await capture(page, 'document-preview');

  await getButton('common:send').tap();
  await getButton('media:attach.title').waitFor();
  await capture(page, 'upload-queue');
});

mediaScene('refused documents', async ({ openConversation, capture, t }) => {
  const { page, getButton } = await openConversation();
  const emptyDocument = { fileName: 'Invoice-48213.pdf', mime: 'application/pdf', bytes: Buffer.alloc(0) };
  const zipArchive = { fileName: 'Catalog.zip', mime: 'application/zip', bytes: Buffer.from('PK') };

  await getButton('media:attach.title').tap();
  await pickFiles(page.getByText(t('conversation:kinds.document')), [emptyDocument]);
  await page.getByText(t('media:attach.refusalTitles.empty')).waitFor();
  await capture(page, 'file-empty');

  await pickFiles(getButton('media:attach.chooseAnother'), [zipArchive]);
  await page.getByText(t('media:attach.refusalTitles.unsupported')).waitFor();
  await capture(page, 'file-type-unsupported');
});

mediaScene('template header', async ({ openConversation, capture, t }) => {
  const { page, getButton } = await openConversation();

  await getButton('media:attach.title').tap();
  await page.getByText(t('media:attach.templateDescription')).tap();
  await page.getByText('Good news').tap();
  await pickFiles(page.getByText(t('media:templateHeader.image')), [await createSampleFile('image')]);
  await page.getByText(t('media:templateHeader.change')).waitFor();
  await capture(page, 'template-header');
});

mediaScene('bubbles', { tag: '@narrow' }, async ({ workspace, openConversation, capture }) => {
  const { page, getButton } = await openConversation({
    messages: [
      { from: 'customer', attachments: [{ kind: 'sticker' }] },
      { from: 'customer', attachments: [{ kind: 'audio' }] },
      { from: 'customer', attachments: [{ kind: 'document' }] },
      { from: workspace.agent, attachments: [{ kind: 'document' }] },
      { from: workspace.agent, attachments: [{ kind: 'voice' }] },
      { from: 'customer', attachments: [{ kind: 'voice' }] },
    ],
  });

  await getButton('media:playback.speed', { rate: 1 }).nth(1).tap();
  await page.getByRole('slider').nth(1).tap();
  await getButton('media:playback.pause').waitFor();
  await capture(page, 'voice-playing');
});

mediaScene('viewers', { tag: '@narrow' }, async ({ openConversation, capture }) => {
  const { page, getButton } = await openConversation({
    messages: [...photoQuestion, { from: 'customer', attachments: [{ kind: 'video' }] }],
  });
  await getButton('conversation:kinds.video').locator('img').waitFor();
  await capture(page, 'thumbnails');

  await getButton('conversation:kinds.image').tap();
  await getButton('media:viewer.share').waitFor();
  await capture(page, 'image-viewer');

  await getButton('common:close').tap();
  await getButton('conversation:kinds.video').tap();
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
  await capture(page, 'video-player');
});

mediaScene('missing files', async ({ openConversation, capture, t }) => {
  const messages = ['downloading', 'unavailable'].flatMap((state) =>
    ['image', 'voice'].map((kind) => ({ from: 'customer', attachments: [{ kind, state }] })),
  );
  const { page } = await openConversation({ messages });

  await page.getByText(t('media:transfer.unavailable')).first().waitFor();
  await capture(page, 'downloading-and-unavailable');
});
