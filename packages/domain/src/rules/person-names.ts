/** Words that form one name with the following word, as in "عبد الله" and "Abu Khalid". */
const NAME_PREFIXES = new Set(['عبد', 'أبو', 'ابو', 'أم', 'ام', 'abd', 'abdul', 'abdel', 'abu', 'umm']);

export function getFirstName(fullName: string): string {
  const words = fullName.trim().split(/\s+/);
  const wordCount = NAME_PREFIXES.has(words[0]?.toLowerCase() ?? '') ? 2 : 1;
  return words.slice(0, wordCount).join(' ');
}

/** Returns up to two initials, or one for an Arabic name, because two Arabic letters would join into a word. */
export function getInitials(fullName: string): string {
  const initials = fullName.split(/\s+/).flatMap((word) => /\p{Letter}/u.exec(word)?.[0] ?? []);
  const [firstInitial = '', ...otherInitials] = initials;
  const firstAndLastInitials = firstInitial + (otherInitials.at(-1) ?? '');
  const isArabic = /\p{Script=Arabic}/u.test(firstAndLastInitials);
  // An isolated heh looks like the Arabic-Indic digit five, so as an initial it is written with a tatweel.
  return (isArabic ? firstInitial.replace('ه', 'هـ') : firstAndLastInitials).toUpperCase();
}
