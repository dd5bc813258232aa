import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';
import { nativeCamera } from './native-camera';
import { nativePicker } from './native-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn(), VideoExportPreset: { MediumQuality: 2 } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const ENCODED_SIZE_BYTES = 900_000;
/** The sensor's landscape pixels, with an EXIF orientation that makes the photo portrait. */
const heicAsset = { type: 'image', uri: 'file:///IMG_1.heic', width: 4032, height: 3024, fileSize: 7_000_000 };
const releaseImage = jest.fn();

function writeFile(fileName, sizeBytes) {
  const file = new File(Paths.cache, fileName);
  file.write(new Uint8Array(sizeBytes));
  return file.uri;
}

/** Like the native module, it decodes a photo upright. */
function createManipulatorContext() {
  let size = { width: 3024, height: 4032 };
  const context = {
    resize(requestedSize) {
      size = requestedSize;
      return context;
    },
    renderAsync: async () => ({
      ...size,
      saveAsync: async ({ format }) => ({ ...size, uri: writeFile(`encoded.${format}`, ENCODED_SIZE_BYTES) }),
      release: releaseImage,
    }),
    release: jest.fn(),
  };
  return context;
}

beforeEach(() => {
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext);
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [heicAsset] });
});

describe('nativePicker', () => {
  it('replaces a 7 MB portrait HEIC photo with a smaller upright JPEG', async () => {
    const [photo] = await nativePicker.pickPhotosOrVideos(['image'], 1);

    expect(photo).toMatchObject({
      uri: expect.stringMatching(/encoded\.jpeg$/),
      mime: 'image/jpeg',
      width: 1536,
      height: 2048,
      sizeBytes: ENCODED_SIZE_BYTES,
    });
  });

  it('releases both decoded images', async () => {
    await nativePicker.pickPhotosOrVideos(['image'], 1);

    expect(releaseImage).toHaveBeenCalledTimes(2);
  });

  it('reports a video’s duration in seconds', async () => {
    const asset = { type: 'video', uri: writeFile('clip.mov', 10), duration: 12_400, width: 720, height: 1280 };
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });

    const [video] = await nativePicker.pickPhotosOrVideos(['video'], 1);

    expect(video).toMatchObject({ kind: 'video', durationSec: 12 });
  });

  it('requests a compressed video', async () => {
    await nativePicker.pickPhotosOrVideos(['video'], 1);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ videoExportPreset: 2 }));
  });

  it('returns nothing when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativePicker.pickPhotosOrVideos(['image'], 1)).toEqual([]);
  });

  it('measures a document whose provider reports no size', async () => {
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: writeFile('1.pdf', 500), name: 'offer.pdf' }],
    });

    const documents = await nativePicker.pickDocuments({ allowsMultiple: true });

    expect(documents).toMatchObject([{ fileName: 'offer.pdf', sizeBytes: 500 }]);
  });
});

describe('nativeCamera', () => {
  it('encodes a captured photo again', async () => {
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: 'file:///captured.jpg' });
    const viewfinderRef = createRef();
    render(<nativeCamera.Viewfinder ref={viewfinderRef} facing="back" flash="off" />);

    const photo = await viewfinderRef.current.takePhoto();

    expect(photo.uri).toMatch(/encoded\.jpeg$/);
  });
});
