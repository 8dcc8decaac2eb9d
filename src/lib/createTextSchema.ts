import * as v from 'valibot';

import { hasLengthBetween } from './text';

/** Validates trimmed text whose length is counted in code points, as the server counts it. */
export function createTextSchema(
  minimumLength: number,
  maximumLength: number,
  getErrorMessage: () => string,
): v.GenericSchema<string> {
  const hasValidLength = hasLengthBetween(minimumLength, maximumLength);
  return v.pipe(v.string(), v.trim(), v.check(hasValidLength, getErrorMessage));
}
