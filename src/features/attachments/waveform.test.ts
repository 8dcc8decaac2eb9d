import { convertDecibelsToLevel, encodeWaveform, resampleLevels } from './waveform';

test.each([0, 1, 47, 18_000])('%i levels encode to a waveform that the server accepts', (count) => {
  expect(encodeWaveform(Array(count).fill(1))).toMatch(/^[0-9a-f]{1,64}$/);
});

test('compressing keeps a short peak', () => {
  expect(resampleLevels([0, 0, 0, 0, 1, 0], 2)).toEqual([0, 1]);
});

test('metering outside the displayed range is clamped', () => {
  expect([-160, -25, 3].map(convertDecibelsToLevel)).toEqual([0, 0.5, 1]);
});
