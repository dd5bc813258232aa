const MAX_BASE_KEY_LENGTH = 40;

/** Derives an unused key from `label`. A label without Latin letters gives `field`, `field_2` and so on. */
export function suggestFieldKey(label: string, usedKeys: string[]): string {
  const words = label.toLowerCase().match(/[a-z][a-z0-9]*/g) ?? ['field'];
  const baseKey = words.join('_').slice(0, MAX_BASE_KEY_LENGTH);
  let key = baseKey;
  for (let suffix = 2; usedKeys.includes(key); suffix++) {
    key = `${baseKey}_${suffix}`;
  }
  return key;
}
