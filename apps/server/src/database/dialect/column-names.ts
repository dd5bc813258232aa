export const toSnakeCase = memoizeConversion((name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));
export const toCamelCase = memoizeConversion((name) =>
  name.replace(/_[a-z]/g, (match) => match.slice(1).toUpperCase()),
);

/** The cache needs no limit, because every name comes from the source code or the schema. */
function memoizeConversion(convertName: (name: string) => string): (name: string) => string {
  const convertedNames = new Map<string, string>();
  return (name) => {
    let convertedName = convertedNames.get(name);
    if (convertedName === undefined) {
      convertedName = convertName(name);
      convertedNames.set(name, convertedName);
    }
    return convertedName;
  };
}
