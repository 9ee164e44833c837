import { readdirSync, readFileSync } from 'node:fs';

const WAV_HEADER_BYTES = 44;
const SAMPLE_RATE_OFFSET = 24;
const CLIP_PATHS = readdirSync('assets/audio', { encoding: 'utf8', recursive: true }).filter(
  (path) => path.endsWith('.wav') && path !== 'silence.wav',
);

/** Mono 16-bit PCM, scaled to the range from -1 to 1. */
function readClip(path: string) {
  const bytes = readFileSync(`assets/audio/${path}`);
  const samples = Array.from(
    { length: (bytes.length - WAV_HEADER_BYTES) / 2 },
    (_, index) => bytes.readInt16LE(WAV_HEADER_BYTES + 2 * index) / 2 ** 15,
  );
  return { samples, sampleRate: bytes.readUInt32LE(SAMPLE_RATE_OFFSET) };
}

const getPeak = (samples: number[]) =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

test.each(CLIP_PATHS)('%s has headroom, no DC offset and no click at either end', (path) => {
  const { samples } = readClip(path);
  const peakDb = 20 * Math.log10(getPeak(samples));
  expect(peakDb).toBeGreaterThan(-13);
  expect(peakDb).toBeLessThan(-3);
  expect(samples.reduce((sum, sample) => sum + sample) / samples.length).toBeCloseTo(0, 4);
  expect(getPeak([...samples.slice(0, 4), ...samples.slice(-4)])).toBeLessThan(0.001);
});

test.each(['en', 'pt-PT'])('each word of the %s countdown starts on its second', (locale) => {
  const { samples, sampleRate } = readClip(`${locale}/countdown.wav`);
  const getPeakBetween = (startSec: number, endSec: number) =>
    getPeak(samples.slice(startSec * sampleRate, endSec * sampleRate));
  for (const second of [0, 1, 2]) {
    expect(getPeakBetween(second, second + 0.06)).toBeGreaterThan(0.02);
    expect(getPeakBetween(second + 0.6, second + 1)).toBe(0);
  }
});
