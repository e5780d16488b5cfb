import { ANDROID_RESOURCE_DIRECTORY, writeFile } from '../projectFiles';

const SAMPLE_RATE_HZ = 44_100;
const BYTES_PER_SAMPLE = 2;
const PEAK_SAMPLE_VALUE = 0.9 * 0x7fff;
const FADE_DURATION_MS = 4;

interface Pulse {
  frequencyHz: number;
  /** The number of odd harmonics: 1 is a sine wave, more approach a square wave. */
  harmonicCount: number;
  durationMs: number;
  trailingSilenceMs: number;
}

// The tones differ in pitch, timbre, rhythm and duration. A phone speaker is
// weak below 500 Hz, so the low tone relies on its harmonics for loudness.
const PULSES_BY_FILE_NAME: Record<string, Pulse[]> = {
  'success.wav': [
    {
      frequencyHz: 2640,
      harmonicCount: 1,
      durationMs: 110,
      trailingSilenceMs: 10,
    },
  ],
  'problem.wav': [
    {
      frequencyHz: 520,
      harmonicCount: 6,
      durationMs: 150,
      trailingSilenceMs: 50,
    },
    {
      frequencyHz: 520,
      harmonicCount: 6,
      durationMs: 150,
      trailingSilenceMs: 50,
    },
    {
      frequencyHz: 370,
      harmonicCount: 8,
      durationMs: 350,
      trailingSilenceMs: 10,
    },
  ],
};

function countSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

/** Returns samples between -1 and 1. */
function synthesizePulse(pulse: Pulse): number[] {
  const sampleCount = countSamples(pulse.durationMs);
  const fadeSampleCount = countSamples(FADE_DURATION_MS);
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const phase = (2 * Math.PI * pulse.frequencyHz * index) / SAMPLE_RATE_HZ;
    let amplitude = 0;
    for (let harmonic = 1; harmonic < 2 * pulse.harmonicCount; harmonic += 2) {
      amplitude += Math.sin(harmonic * phase) / harmonic;
    }
    const edgeDistance = Math.min(index, sampleCount - index);
    return amplitude * Math.min(1, edgeDistance / fadeSampleCount);
  });
  const silence = new Array<number>(countSamples(pulse.trailingSilenceMs)).fill(
    0,
  );
  return [...samples, ...silence];
}

/** Encodes 16-bit mono PCM in a RIFF container. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => {
    data.writeInt16LE(
      Math.round(sample * PEAK_SAMPLE_VALUE),
      index * BYTES_PER_SAMPLE,
    );
  });

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

for (const [fileName, pulses] of Object.entries(PULSES_BY_FILE_NAME)) {
  const wav = encodeWav(pulses.flatMap(synthesizePulse));
  writeFile(`assets/sounds/${fileName}`, wav);
  writeFile(`${ANDROID_RESOURCE_DIRECTORY}/raw/${fileName}`, wav);
}
