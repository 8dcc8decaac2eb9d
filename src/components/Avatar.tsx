import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getInitials } from '@/lib/text';
import { getAvatarGradient } from '@/theme/gradients';

import { Span } from './Text';

type AvatarProps = {
  /** Selects the gradient behind the initials. */
  id: string;
  name: string;
  imageUrl: string | null;
  size: number;
  /** People are circles and communities are squircles. */
  shape?: 'circle' | 'squircle';
};

export function Avatar({ id, name, imageUrl, size, shape = 'circle' }: AvatarProps): ReactNode {
  const isCircle = shape === 'circle';
  return (
    <LinearGradient
      aria-hidden
      colors={getAvatarGradient(id)}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size * (isCircle ? 0.5 : 0.32) },
      ]}
    >
      <Span
        color="textOnFill"
        font="bold"
        allowFontScaling={false}
        style={{ fontSize: size * (isCircle ? 0.42 : 0.35) }}
      >
        {getInitials(name, isCircle ? 1 : 2)}
      </Span>
      {imageUrl !== null && (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          cachePolicy="memory-disk"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderCurve: 'continuous',
  },
});
