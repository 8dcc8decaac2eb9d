import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { colorsByScheme } from './colors';

extend([a11yPlugin]);

const MINIMUM_CONTRAST = 4.5;

describe.each(Object.entries(colorsByScheme))('the %s scheme', (_scheme, colors) => {
  function listLowContrastPairs(textPattern: RegExp, backgroundPattern: RegExp) {
    const findColors = (pattern: RegExp) =>
      Object.entries(colors).filter(([name]) => pattern.test(name));
    return findColors(textPattern).flatMap(([textName, text]) =>
      findColors(backgroundPattern)
        .filter(([, background]) => colord(text).contrast(background) < MINIMUM_CONTRAST)
        .map(([backgroundName]) => `${textName} on ${backgroundName}`),
    );
  }

  test('every text colour is legible on every surface', () => {
    expect(listLowContrastPairs(/Text$|^text(Primary|Muted)/, /^surface/)).toEqual([]);
  });

  test('text is legible on every fill', () => {
    expect(listLowContrastPairs(/^textOnFill/, /(?<!On)Fill$/)).toEqual([]);
  });
});
