import type { IconWeight, Icon as PhosphorIcon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName, Tone } from '@/theme/colors';
import { useColors } from '@/theme/ThemeContext';

export type IconComponent = PhosphorIcon;

type IconProps = { icon: IconComponent; color?: ColorName; size?: number; weight?: IconWeight };

export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = 20,
  weight,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} weight={weight} />
    </View>
  );
}

type IconTileProps = { icon: IconComponent; tone?: Tone; size?: number };

/** An icon on a tinted squircle. */
export function IconTile({ icon, tone = 'primary', size = 32 }: IconTileProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        borderCurve: 'continuous',
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      <Icon icon={icon} color={`${tone}Text`} size={size * 0.56} />
    </View>
  );
}
