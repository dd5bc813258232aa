export function isKeyOf<Catalog extends object>(catalog: Catalog, key: PropertyKey): key is keyof Catalog {
  return Object.hasOwn(catalog, key);
}
