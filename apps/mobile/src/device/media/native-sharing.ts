import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { LocalFile } from './media-device';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export function shareFile({ uri, mime }: LocalFile): Promise<void> {
  return shareAsync(uri, { mimeType: mime });
}

/** The iOS share sheet lists the apps that open a file. Android's lists only those that send it. */
export async function openFile(file: LocalFile): Promise<void> {
  if (Platform.OS !== 'android') {
    return shareFile(file);
  }
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(file.uri).contentUri,
      type: file.mime,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // No installed app shows this type.
    await shareFile(file);
  }
}
