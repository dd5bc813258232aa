export function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/** A browser asks for a permission only when a stream is opened. */
export async function requestStreamPermission(constraints: MediaStreamConstraints): Promise<boolean> {
  try {
    stopStream(await navigator.mediaDevices.getUserMedia(constraints));
    return true;
  } catch {
    return false;
  }
}
