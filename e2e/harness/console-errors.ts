/** Chromium itself logs every failed request, including those that a test causes on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;
const REPORTED_MESSAGE_TYPES = ['error', 'warning'];

/** Appends each console error, warning and uncaught exception of `context` to `consoleErrors`. */
export function recordConsoleErrors(context, consoleErrors) {
  context.on('weberror', (webError) => consoleErrors.push(webError.error().stack ?? String(webError.error())));
  context.on('console', (message) => {
    if (REPORTED_MESSAGE_TYPES.includes(message.type()) && !NETWORK_LOG_PATTERN.test(message.text())) {
      consoleErrors.push(message.text());
    }
  });
}
