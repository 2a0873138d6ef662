import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Output,
  WebMOutputFormat,
} from 'mediabunny';

/** A real WebM container of the given length or, filmed at a `place`, a MOV. Its frames are not pictures, which only a player would notice. */
export const aVideo = async (seconds: number, place?: string): Promise<Uint8Array> => {
  const output = new Output({
    format: place ? new MovOutputFormat() : new WebMOutputFormat(),
    target: new BufferTarget(),
  });
  const frames = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(frames, { frameRate: 1 });
  if (place) output.setMetadataTags({ raw: { '©xyz': place } });
  await output.start();
  for (let second = 0; second < seconds; second++) {
    const decoderConfig = { codec: 'vp8', codedWidth: 320, codedHeight: 240 };
    await frames.add(new EncodedPacket(new Uint8Array(16), 'key', second, 1), { decoderConfig });
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
};
