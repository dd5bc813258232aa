import { BYTES_PER_MEGABYTE, type Media } from '@inbox/domain';
import type { TFunction } from 'i18next';

const BYTES_PER_KILOBYTE = 1024;

type SizeUnit = 'kilobytes' | 'megabytes';

export function formatFileSize(t: TFunction<'media'>, sizeBytes: number): string {
  const unit = getSizeUnit(sizeBytes);
  return t(`sizes.${unit}`, { value: convertSize(sizeBytes, unit) });
}

/** Returns text such as "PDF · 184 KB". */
export function formatTypeAndSize(t: TFunction<'media'>, file: Pick<Media, 'fileName' | 'sizeBytes'>): string {
  const extension = /\.(\w{1,5})$/.exec(file.fileName)?.[1];
  const size = formatFileSize(t, file.sizeBytes);
  return extension === undefined ? size : t('sizes.withType', { type: extension.toUpperCase(), size });
}

/** Returns text such as "1.2 of 1.9 MB". `progress` runs from 0 to 1. */
export function formatTransferProgress(t: TFunction<'media'>, progress: number, totalBytes: number): string {
  const transferred = convertSize(progress * totalBytes, getSizeUnit(totalBytes));
  return t('sizes.progress', { transferred, total: formatFileSize(t, totalBytes) });
}

function getSizeUnit(sizeBytes: number): SizeUnit {
  return sizeBytes < BYTES_PER_MEGABYTE ? 'kilobytes' : 'megabytes';
}

/** Rounds up, so that a file slightly above a limit never reads as equal to it. */
function convertSize(sizeBytes: number, unit: SizeUnit): number {
  return unit === 'kilobytes'
    ? Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)
    : Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10;
}
