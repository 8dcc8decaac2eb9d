import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { mapKeys } from 'es-toolkit/object';

import { colorsByScheme } from './colors';
import { roleColorsByScheme } from './roleColors';

extend([a11yPlugin]);

const MINIMUM_CONTRAST = 4.5;

describe.each(['dark', 'light'] as const)('the %s scheme', (scheme) => {
  const roleColors = mapKeys(roleColorsByScheme[scheme], (_color, hue) => `${hue}RoleText`);
  const colors = { ...colorsByScheme[scheme], ...roleColors };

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
