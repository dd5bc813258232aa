const PLACEHOLDER_PATTERN = /<(\w+)>/g;

/** A valid request. `<name>` stands for an ID of `createWorkspaceRecords`, and `params` fills the path in order. */
export function defineCase(route, { params = [], query, body } = {}) {
  const [method, pattern] = route.split(' ');
  const remainingParams = [...params];
  const path = pattern.replace(/:\w+/g, () => `<${remainingParams.shift()}>`) + (query ? `?${query}` : '');
  const idNames = [...JSON.stringify({ path, body }).matchAll(PLACEHOLDER_PATTERN)].map(([, name]) => name);
  return { route, method, path, body, idNames };
}

export function sendCase(client, { method, path, body }, ids) {
  const request = JSON.parse(JSON.stringify({ path, body }).replace(PLACEHOLDER_PATTERN, (_match, name) => ids[name]));
  return client[method.toLowerCase()](request.path, request.body);
}
