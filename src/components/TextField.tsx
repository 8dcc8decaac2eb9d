import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { radius, sizes, spacing } from '@/theme/metrics';
import { useColors, useThemeScheme } from '@/theme/ThemeContext';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';
import { fonts, textStyles } from '@/theme/typography';

import { IconButton } from './IconButton';
import { InlineError } from './InlineError';
import { Text } from './Text';

type ThemedTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A bare input with the theme's font, colours and keyboard. */
export function ThemedTextInput({ style, ...props }: ThemedTextInputProps): ReactNode {
  const colors = useColors();
  const scheme = useThemeScheme();
  const styles = useStyles(themedStyles);
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primaryText}
      keyboardAppearance={scheme}
      style={[styles.input, style]}
      {...props}
    />
  );
}

export type TextFieldProps = ThemedTextInputProps & {
  label: string;
  isLabelHidden?: boolean;
  /** Hides the text, with a button that reveals it. */
  isPassword?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden = false,
  isPassword = false,
  hint,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="footnote" font="semibold" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <ThemedTextInput
          aria-label={label}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          style={inputProps.multiline && styles.multiline}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
        {isPassword && (
          <View style={styles.revealButton}>
            <IconButton
              icon={isRevealed ? EyeSlashIcon : EyeIcon}
              label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
              color="textMuted"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
      <InlineError message={error} />
      {hint !== undefined && !error && (
        <Text variant="footnote" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.lg,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceCard,
  },
  focused: { borderColor: colors.primaryText, boxShadow: `0 0 0 3px ${colors.primaryTint}` },
  invalid: { borderColor: colors.dangerText, boxShadow: `0 0 0 0 ${colors.dangerTint}` },
  // A line height would misalign the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: textStyles.body.fontSize,
    color: colors.textPrimary,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  revealButton: { marginRight: -spacing.md },
}));
