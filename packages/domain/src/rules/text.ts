const ARABIC_INDIC_ZERO = 0x0660;
const EXTENDED_ARABIC_INDIC_ZERO = 0x06f0;

export function convertToWesternDigits(text: string): string {
  return text
    .replace(/[٠-٩]/g, (digit) => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[۰-۹]/g, (digit) => String(digit.charCodeAt(0) - EXTENDED_ARABIC_INDIC_ZERO));
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Cuts between code points, so the result never ends with half of a surrogate pair. */
export function truncateText(text: string, maxCodePoints: number): string {
  const codePoints = Array.from(text);
  return codePoints.length <= maxCodePoints ? text : `${codePoints.slice(0, maxCodePoints - 1).join('')}…`;
}
