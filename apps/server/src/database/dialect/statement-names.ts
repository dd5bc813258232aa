/** Each connection keeps its prepared statements in PostgreSQL's memory. Further statements run unprepared. */
const MAX_STATEMENT_COUNT = 500;
/** A statement with more parameters has a list of values, so its text rarely repeats. */
const MAX_PARAMETER_COUNT = 40;
const MAX_ARRAY_LENGTH = 100;
const LIMIT_PARAMETER_PATTERN = /limit \$\d/;

const statementNames = new Map<string, string>();

/** Returns the name under which to prepare a statement, or undefined to run it unprepared. */
export function getStatementName(text: string, values: unknown[]): string | undefined {
  if (values.length === 0 || values.length > MAX_PARAMETER_COUNT || needsCustomPlan(text, values)) {
    return undefined;
  }
  if (!statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/**
 * PostgreSQL can reuse one generic plan for every call of a prepared statement. That plan assumes an average workspace
 * and short arrays, so it can be many times slower for a page, a search or a bulk lookup.
 */
function needsCustomPlan(text: string, values: unknown[]): boolean {
  const hasLongArray = values.some((value) => Array.isArray(value) && value.length > MAX_ARRAY_LENGTH);
  return hasLongArray || LIMIT_PARAMETER_PATTERN.test(text);
}
