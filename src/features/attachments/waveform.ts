import { clamp, range } from 'es-toolkit/math';

const STORED_BAR_COUNT = 48;
const SILENCE_DECIBELS = -50;
const MAX_DIGIT = 15;

/** Converts a recorder's metering, in decibels below full scale, to a level from 0 to 1. */
export function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return clamp(1 - decibels / SILENCE_DECIBELS, 0, 1);
}

/** Stretches or compresses `levels` to `barCount` values, keeping the peak of each interval. */
export function resampleLevels(levels: number[], barCount: number): number[] {
  const step = levels.length / barCount;
  return range(barCount).map((index) =>
    Math.max(0, ...levels.slice(Math.floor(index * step), Math.ceil((index + 1) * step))),
  );
}

/** Returns the API's form of a waveform: one hexadecimal digit for each bar. */
export function encodeWaveform(levels: number[]): string {
  return resampleLevels(levels, STORED_BAR_COUNT)
    .map((level) => Math.round(level * MAX_DIGIT).toString(16))
    .join('');
}

export function decodeWaveform(waveform: string): number[] {
  return waveform.split('').map((digit) => parseInt(digit, 16) / MAX_DIGIT);
}
