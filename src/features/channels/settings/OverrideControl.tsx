import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/ThemeContext';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import type { OverrideState } from '../channelOverrides';

const OPTIONS = [
  { state: 'deny', icon: XIcon, background: 'dangerFill', content: 'textOnFill' },
  { state: 'inherit', icon: MinusIcon, background: 'divider', content: 'textPrimary' },
  { state: 'allow', icon: CheckIcon, background: 'successFill', content: 'textOnFill' },
] as const;
const CAPTION_ALIGNMENTS = { deny: 'flex-start', inherit: 'center', allow: 'flex-end' } as const;

type OverrideControlProps = {
  label: string;
  value: OverrideState;
  isDisabled: boolean;
  onChange: (state: OverrideState) => void;
};

export function OverrideControl({
  label,
  value,
  isDisabled,
  onChange,
}: OverrideControlProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.control}>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {OPTIONS.map(({ state, icon, background, content }) => (
          <Touchable
            key={state}
            role="radio"
            aria-label={t(`channels.overrides.states.${state}`)}
            aria-checked={state === value}
            disabled={isDisabled}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => state !== value && onChange(state)}
            style={[styles.option, state === value && { backgroundColor: colors[background] }]}
          >
            <Icon
              icon={icon}
              color={state === value ? content : 'textMuted'}
              size={16}
              weight="bold"
            />
          </Touchable>
        ))}
      </View>
      <Text
        aria-hidden
        variant="caption"
        color="textMuted"
        isCentered
        style={[styles.caption, { alignSelf: CAPTION_ALIGNMENTS[value] }]}
      >
        {t(`channels.overrides.states.${value}`)}
      </Text>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  control: { alignItems: 'center', gap: spacing.xs },
  caption: { minWidth: sizes.touchTarget, marginHorizontal: spacing.xxs },
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radius.md + spacing.xxs,
    backgroundColor: colors.surfaceBase,
  },
  option: {
    width: sizes.touchTarget,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
}));
