import type { Camera, ViewfinderProps } from '@inbox/mobile/src/device/media/media-device';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import { requestStreamPermission, stopStream } from './device-streams';
import { encodePhoto } from './encode-photo';

export const browserCamera: Camera = {
  requestPermission: () => requestStreamPermission({ video: true }),
  Viewfinder: BrowserViewfinder,
};

function BrowserViewfinder({ ref, facing, onReady, onError }: ViewfinderProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const facingMode = facing === 'front' ? 'user' : 'environment';
    const streamPromise = navigator.mediaDevices.getUserMedia({ video: { facingMode } });
    streamPromise.then(
      (stream) => {
        if (videoRef.current !== null) {
          videoRef.current.srcObject = stream;
        }
      },
      () => reportError(),
    );
    return () => void streamPromise.then(stopStream, () => undefined);
  }, [facing]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (videoRef.current === null) {
        throw new Error('takePhoto requires a mounted video element');
      }
      return encodePhoto(videoRef.current);
    },
  }));

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
