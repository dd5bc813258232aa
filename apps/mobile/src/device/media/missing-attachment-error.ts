/** The stored file no longer exists, so repeating its upload cannot succeed. */
export class MissingAttachmentError extends Error {
  constructor(fileKey: string) {
    super(`Stored attachment not found: fileKey=${fileKey}`);
  }
}
