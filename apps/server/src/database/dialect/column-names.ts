import { memoize } from 'es-toolkit/function';

// The caches need no limit, because every name comes from the source code or the schema.

export const toSnakeCase = memoize((name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));

export const toCamelCase = memoize((name: string) => name.replace(/_[a-z]/g, (match) => match.slice(1).toUpperCase()));
