/** Instagram IDs have 17 digits, which a JavaScript number rounds. */
const LONG_NUMERIC_ID_PATTERN = /("id"\s*:\s*)(\d{16,})(?=\s*[,}])/g;

/** Returns undefined when `text` is not JSON. */
export function parseWebhookJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(LONG_NUMERIC_ID_PATTERN, '$1"$2"'));
  } catch {
    return undefined;
  }
}
