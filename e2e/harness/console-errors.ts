/** Chromium itself logs every failed request, including those that a test causes on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Appends each console error and uncaught exception of `context` to `consoleErrors`. */
export function recordConsoleErrors(context, consoleErrors) {
  context.on('weberror', (webError) => consoleErrors.push(webError.error().stack ?? String(webError.error())));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      consoleErrors.push(message.text());
    }
  });
}
