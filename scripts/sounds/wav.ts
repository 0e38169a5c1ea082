import { measurePeak, SAMPLE_RATE_HZ, type Signal } from './signal';

const HEADER_BYTES = 44;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32_767;

/** Encodes `signal` as a mono 16-bit PCM WAV file. */
export function encodeWav(signal: Signal): Buffer {
  const peak = measurePeak(signal);
  if (peak > 1) {
    throw new RangeError(`Signal peak ${peak.toFixed(2)} exceeds full scale 1; lower loudnessDb.`);
  }
  const dataBytes = signal.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_BYTES + dataBytes);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(FORMAT_CHUNK_BYTES, 16);
  file.writeUInt16LE(PCM_FORMAT, 20);
  file.writeUInt16LE(CHANNEL_COUNT, 22);
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataBytes, 40);
  signal.forEach((sample, index) => {
    file.writeInt16LE(Math.round(sample * FULL_SCALE), HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return file;
}

/** Decodes a file that `encodeWav` wrote. */
export function decodeWav(file: Buffer): Signal {
  return new Float64Array((file.length - HEADER_BYTES) / BYTES_PER_SAMPLE).map(
    (_, index) => file.readInt16LE(HEADER_BYTES + index * BYTES_PER_SAMPLE) / FULL_SCALE,
  );
}
