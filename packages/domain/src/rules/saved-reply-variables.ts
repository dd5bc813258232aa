import { getFirstName } from './person-names';

const VARIABLE_PATTERN = /\{\{\s*(contact|agent)\.(name|firstName)\s*\}\}/g;

export function renderSavedReply(body: string, names: { contact: string; agent: string }): string {
  return body.replace(VARIABLE_PATTERN, (_placeholder, person: 'contact' | 'agent', field: 'name' | 'firstName') =>
    field === 'name' ? names[person] : getFirstName(names[person]),
  );
}
