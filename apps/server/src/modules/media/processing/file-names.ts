import { extname, parse, win32 } from 'node:path';
import { truncateText } from '@inbox/domain';

const MAX_BASE_NAME_LENGTH = 200;
const MAX_EXTENSION_LENGTH = 20;
/** A direction override can make `invoice‹U+202E›fdp.exe` read as a PDF. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Control}\p{Bidi_Control}]/gu;

/** Removes directories and invisible control characters. Returns `defaultName` when nothing remains. */
export function sanitizeFileName(fileName: string, defaultName: string): string {
  const { name, ext } = win32.parse(fileName.toWellFormed().replace(UNSAFE_CHARACTER_PATTERN, '').trim());
  const safeName = truncateText(name, MAX_BASE_NAME_LENGTH) + truncateText(ext, MAX_EXTENSION_LENGTH);
  return /^\.*$/.test(safeName) ? defaultName : safeName;
}

export function replaceExtension(fileName: string, extension: string): string {
  return `${parse(fileName).name}.${extension}`;
}

/** Phones choose a player or viewer by the extension. */
export function addMissingExtension(fileName: string, extension: string | null): string {
  return extension === null || extname(fileName) !== '' ? fileName : `${fileName}.${extension}`;
}
