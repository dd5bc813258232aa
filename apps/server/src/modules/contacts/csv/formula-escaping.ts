/**
 * A spreadsheet program evaluates a cell that starts with one of these characters, so the export adds an apostrophe.
 * A value that already starts with apostrophes gets one more, so that the import restores it exactly.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
