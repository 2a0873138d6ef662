import { MAX_VIDEO_SECONDS } from '@student-career/contract/platform/media';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  Logging,
  LogLevel,
  MovOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';
import type { InputTrack, OutputFormat } from 'mediabunny';

import { Refusal } from '../refusal';

interface Remux {
  from: string;
  to: string;
  mimeType: string;
}

interface VideoMeasures {
  width: number;
  height: number;
  durationSec: number;
}

// It would write its remarks on people's files into the server's log.
Logging.level = LogLevel.Silent;

const containerOf = (mimeType: string): OutputFormat => {
  if (mimeType === 'video/webm') return new WebMOutputFormat();
  // With its index at the start, a video plays before all of it has arrived.
  const options = { fastStart: 'reserve' } as const;
  return mimeType === 'video/quicktime' ? new MovOutputFormat(options) : new Mp4OutputFormat(options);
};

const measure = async (input: Input): Promise<VideoMeasures> => {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Refusal('UNSUPPORTED_MEDIA', 'That video has no picture.');
  const durationSec = Math.round(await input.computeDuration());
  if (durationSec > MAX_VIDEO_SECONDS) {
    throw new Refusal('TOO_LARGE', `A video can last ${MAX_VIDEO_SECONDS / 60} minutes at most.`);
  }
  return { width: await track.getDisplayWidth(), height: await track.getDisplayHeight(), durationSec };
};

/** The room for the index. mediabunny would guess it from the first seconds, but a screen recording's rate varies. */
const countPackets = async (track: InputTrack): Promise<{ maximumPacketCount: number }> => ({
  maximumPacketCount: (await track.computePacketStats()).packetCount,
});

const copyTracks = async (input: Input, output: Output): Promise<void> => {
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'primary',
    video: countPackets,
    audio: countPackets,
    tags: {},
    copy: { mode: 'forced', shiftTolerance: Infinity },
    showWarnings: false,
  });
  // Going on would post a video without its sound, and say nothing.
  if (!conversion.isValid || conversion.discardedTracks.length > 0) {
    throw new Refusal(
      'UNSUPPORTED_MEDIA',
      'That video is encoded in a way that cannot be played. Save it as an H.264 MP4 with AAC sound.',
    );
  }
  await conversion.execute();
};

/** Copies a video's picture and sound, undecoded, into a new file. Its tags and other tracks can tell where it was filmed. */
export const remux = async ({ from, to, mimeType }: Remux): Promise<VideoMeasures> => {
  const input = new Input({ source: new FilePathSource(from), formats: [MP4, QTFF, WEBM] });
  const output = new Output({ format: containerOf(mimeType), target: new FilePathTarget(to) });
  try {
    const measures = await measure(input);
    await copyTracks(input, output);
    return measures;
  } catch (error) {
    await output.cancel();
    const isSystemError = error instanceof Error && 'syscall' in error;
    if (error instanceof Refusal || isSystemError) throw error;
    throw new Refusal('UNSUPPORTED_MEDIA', 'That video is damaged and cannot be read.');
  } finally {
    input.dispose();
  }
};
