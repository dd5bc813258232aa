import { millisecondsInSecond } from 'date-fns/constants';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync, VideoExportPreset, type ImagePickerAsset } from 'expo-image-picker';
import type { Picker, TemporaryAttachment } from './media-device';
import { preparePhoto } from './prepare-photo';

/** Both pickers run outside the app's process, so they need no permission. */
export const nativePicker: Picker = {
  async pickPhotosOrVideos(kinds, maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: kinds.map((kind) => (kind === 'image' ? 'images' : 'videos')),
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      // By default iOS returns the original video, which exceeds a 16 MB limit within seconds.
      videoExportPreset: VideoExportPreset.MediumQuality,
    });

    // Sequential, so that only one decoded photo is in memory.
    const attachments: TemporaryAttachment[] = [];
    for (const asset of assets ?? []) {
      attachments.push(asset.type === 'video' ? toVideoAttachment(asset) : await preparePhoto(asset.uri));
    }
    return attachments;
  },

  async pickDocuments({ allowsMultiple }) {
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      kind: 'document',
      uri,
      fileName: name,
      mime: mimeType ?? 'application/octet-stream',
      sizeBytes: new File(uri).size,
      width: null,
      height: null,
      durationSec: null,
      waveform: null,
    }));
  },
};

function toVideoAttachment({
  uri,
  fileName,
  mimeType,
  width,
  height,
  duration,
}: ImagePickerAsset): TemporaryAttachment {
  return {
    kind: 'video',
    uri,
    fileName: fileName ?? 'video.mp4',
    mime: mimeType ?? 'video/mp4',
    sizeBytes: new File(uri).size,
    width,
    height,
    durationSec: duration ? Math.round(duration / millisecondsInSecond) : null,
    waveform: null,
  };
}
