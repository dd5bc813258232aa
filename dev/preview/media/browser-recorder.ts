import type { Recorder, Recording } from '@inbox/mobile/src/device/media/media-device';
import { requestStreamPermission, stopStream } from './device-streams';

const MP4_MIME = 'audio/mp4';

export const browserRecorder: Recorder = {
  async hasPermission() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'granted';
  },
  requestPermission: () => requestStreamPermission({ audio: true }),
  startRecording,
};

async function startRecording(): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: 4096 });
  audioContext.createMediaStreamSource(stream).connect(analyser);

  const mime = MediaRecorder.isTypeSupported(MP4_MIME) ? MP4_MIME : 'audio/webm';
  const recorder = new MediaRecorder(stream, { mimeType: mime });
  const blobPromise = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.start();
  const startTimeMs = Date.now();

  return {
    getStatus: () => ({
      isRecording: recorder.state === 'recording',
      durationMs: Date.now() - startTimeMs,
      amplitude: measureAmplitude(analyser),
    }),
    async stop() {
      recorder.stop();
      stopStream(stream);
      await audioContext.close();
      const blob = await blobPromise;
      const fileName = mime === MP4_MIME ? 'voice.m4a' : 'voice.webm';
      return { uri: URL.createObjectURL(blob), fileName, mime, sizeBytes: blob.size };
    },
  };
}

function measureAmplitude(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const peakLevel = Math.min(1, Math.max(0, ...samples));
  return Math.round(Math.sqrt(peakLevel) * 100);
}
