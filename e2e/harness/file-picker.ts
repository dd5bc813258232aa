/** Taps `locator`, and answers the file picker that opens with `files` in the simulator's format. */
export async function pickFiles(locator, files) {
  const [fileChooser] = await Promise.all([locator.page().waitForEvent('filechooser'), locator.tap()]);
  await fileChooser.setFiles(
    files.map(({ fileName, mime, bytes }) => ({ name: fileName, mimeType: mime, buffer: bytes })),
  );
}
