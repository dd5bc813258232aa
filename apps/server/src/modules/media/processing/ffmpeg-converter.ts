import { execa } from 'execa';
import pLimit from 'p-limit';
import { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 30_000;
/** A video is converted during its upload request, and phones wait 60 seconds for the response. */
const VIDEO_TIMEOUT_MS = 50_000;
const MAX_DURATION_SEC = 24 * 60 * 60;

/** Input is untrusted. Playlist formats and network protocols would let a file make ffmpeg read other resources. */
const INPUT_OPTIONS = '-v error -protocol_whitelist file -format_whitelist mov,matroska,ogg,wav,mp3,aac,amr,avi,flac';
const MP4_OPTIONS = '-map_metadata -1 -movflags +faststart -f mp4';
const VIDEO_TRACK_OPTIONS = '-map 0:v:0 -map 0:a:0?';
const VIDEO_SCALE_FILTER =
  "scale='min(1280,iw)':'min(1280,ih)':force_original_aspect_ratio=decrease:force_divisible_by=2";
export const VIDEO_AUDIO_BITS_PER_SEC = 64_000;

/** Encoding a video occupies two cores, and anonymous website visitors can upload videos. */
const MAX_CONCURRENT_VIDEO_CONVERSIONS = 2;
const limitVideoConversions = pLimit(MAX_CONCURRENT_VIDEO_CONVERSIONS);

const probeResultSchema = z.object({
  format: z.object({ duration: z.coerce.number().max(MAX_DURATION_SEC).optional() }),
  streams: z.array(
    z.object({ codec_type: z.string(), codec_name: z.string().optional(), has_b_frames: z.number().optional() }),
  ),
});

export interface MediaProbe {
  durationSec: number | null;
  audioCodec: string | null;
  videoCodec: string | null;
  hasBFrames: boolean;
}

export interface MediaConverter {
  probeFile(inputPath: string): Promise<MediaProbe>;
  convertToAac(inputPath: string, outputPath: string): Promise<unknown>;
  convertToOpus(inputPath: string, outputPath: string): Promise<unknown>;
  /** Copies the tracks into an MP4 container without encoding them again. */
  remuxToMp4(inputPath: string, outputPath: string): Promise<unknown>;
  convertToH264(inputPath: string, outputPath: string, maxBitsPerSec: number): Promise<unknown>;
  /** Returns the first frame as a JPEG. */
  extractPoster(inputPath: string): Promise<Buffer>;
  /** Returns at most an hour of mono, signed 16-bit little-endian samples. */
  decodeSamples(inputPath: string): Promise<Buffer>;
}

/** Returns null when ffmpeg or ffprobe cannot be run. */
export async function createFfmpegConverter(): Promise<MediaConverter | null> {
  const results = await Promise.all(
    ['ffmpeg', 'ffprobe'].map((program) => execa(program, ['-version'], { reject: false })),
  );
  return results.some((result) => result.failed) ? null : ffmpegConverter;
}

const ffmpegConverter: MediaConverter = {
  probeFile,
  convertToAac: (inputPath, outputPath) =>
    runFfmpeg(inputPath, `-vn -ac 1 -c:a aac -b:a 48k ${MP4_OPTIONS}`, outputPath),
  convertToOpus: (inputPath, outputPath) =>
    runFfmpeg(inputPath, '-vn -ac 1 -ar 48000 -c:a libopus -b:a 32k -application voip -f ogg', outputPath),
  remuxToMp4: (inputPath, outputPath) =>
    runFfmpeg(inputPath, `${VIDEO_TRACK_OPTIONS} -c copy ${MP4_OPTIONS}`, outputPath),
  convertToH264,
  extractPoster: (inputPath) => runFfmpeg(inputPath, `-frames:v 1 -vf ${VIDEO_SCALE_FILTER} -q:v 3 -f mjpeg`, 'pipe:1'),
  decodeSamples: (inputPath) => runFfmpeg(inputPath, '-vn -t 3600 -ac 1 -ar 4000 -f s16le', 'pipe:1'),
};

async function probeFile(inputPath: string): Promise<MediaProbe> {
  const options = `${INPUT_OPTIONS} -show_format -show_streams -of json`.split(' ');
  const { stdout } = await execa('ffprobe', [...options, inputPath], { timeout: DEFAULT_TIMEOUT_MS });
  const { format, streams } = probeResultSchema.parse(JSON.parse(stdout));
  const videoStream = streams.find((stream) => stream.codec_type === 'video');
  return {
    durationSec: format.duration === undefined ? null : Math.max(1, Math.round(format.duration)),
    audioCodec: streams.find((stream) => stream.codec_type === 'audio')?.codec_name ?? null,
    videoCodec: videoStream?.codec_name ?? null,
    hasBFrames: (videoStream?.has_b_frames ?? 0) > 0,
  };
}

function convertToH264(inputPath: string, outputPath: string, maxBitsPerSec: number): Promise<Buffer> {
  const outputOptions = [
    `${VIDEO_TRACK_OPTIONS} -vf ${VIDEO_SCALE_FILTER} -pix_fmt yuv420p -threads 2`,
    `-c:v libx264 -preset veryfast -profile:v main -bf 0 -crf 25 -maxrate ${maxBitsPerSec} -bufsize ${maxBitsPerSec}`,
    `-c:a aac -ac 2 -b:a ${VIDEO_AUDIO_BITS_PER_SEC} ${MP4_OPTIONS}`,
  ];
  return limitVideoConversions(() => runFfmpeg(inputPath, outputOptions.join(' '), outputPath, VIDEO_TIMEOUT_MS));
}

async function runFfmpeg(
  inputPath: string,
  outputOptions: string,
  output: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Buffer> {
  const commandArguments = [...INPUT_OPTIONS.split(' '), '-i', inputPath, ...outputOptions.split(' '), output];
  const { stdout } = await execa('ffmpeg', commandArguments, {
    stdin: 'ignore',
    encoding: 'buffer',
    stripFinalNewline: false,
    timeout: timeoutMs,
  });
  return Buffer.from(stdout);
}
