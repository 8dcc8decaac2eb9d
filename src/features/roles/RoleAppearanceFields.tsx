import { chunk } from 'es-toolkit/array';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RoleColor } from '@/api/generated';
import { FormTextField } from '@/components/FormTextField';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, sizes, spacing } from '@/theme/metrics';
import { roleColorsByScheme } from '@/theme/roleColors';

import type { RoleValues } from './roleForm';

const ROLE_COLORS: RoleColor[] = [
  'blue',
  'purple',
  'pink',
  'orange',
  'green',
  'teal',
  'red',
  'yellow',
];
// A narrow screen wraps these into two equal rows.
const SWATCH_GROUPS = chunk(ROLE_COLORS, ROLE_COLORS.length / 2);
const SWATCH_SIZE = 32;
// The light scheme's text shades are too dark to tell orange from yellow.
const SWATCH_COLORS = roleColorsByScheme.dark;

export function RoleAppearanceFields({ control }: { control: Control<RoleValues> }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'color' });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('roles.nameLabel')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <View style={styles.field}>
        <Text variant="footnote" font="semibold" aria-hidden>
          {t('roles.colorLabel')}
        </Text>
        <View role="radiogroup" aria-label={t('roles.colorLabel')} style={styles.swatches}>
          {SWATCH_GROUPS.map((colors) => (
            <View key={colors[0]} style={styles.group}>
              {colors.map((color) => (
                <Touchable
                  key={color}
                  role="radio"
                  aria-label={t(`roles.colors.${color}`)}
                  aria-checked={color === field.value}
                  onPress={() => field.onChange(color)}
                  style={[
                    styles.ring,
                    color === field.value && { borderColor: SWATCH_COLORS[color] },
                  ]}
                >
                  <View style={[styles.swatch, { backgroundColor: SWATCH_COLORS[color] }]}>
                    {color === field.value && (
                      <Icon icon={CheckIcon} color="textOnFill" size={16} weight="bold" />
                    )}
                  </View>
                </Touchable>
              ))}
            </View>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  group: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around' },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
