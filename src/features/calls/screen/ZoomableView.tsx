import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Size } from './tileLayout';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

type Point = { x: number; y: number };
type Zoom = Point & { scale: number };

/** Limits the offset so that the content always covers the viewport. */
function clampOffset({ scale, x, y }: Zoom, { width, height }: Size): Zoom {
  'worklet';
  const maxX = (width * (scale - 1)) / 2;
  const maxY = (height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Changes the scale while the content under `focus` stays where it is. */
function scaleAround(zoom: Zoom, targetScale: number, focus: Point, viewport: Size): Zoom {
  'worklet';
  const scale = clamp(targetScale, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const x = zoom.x * ratio + (focus.x - viewport.width / 2) * (1 - ratio);
  const y = zoom.y * ratio + (focus.y - viewport.height / 2) * (1 - ratio);
  return clampOffset({ scale, x, y }, viewport);
}

/** Zooms its children by pinch or double tap, and pans them by drag. */
export function ZoomableView({ children }: { children: ReactNode }): ReactNode {
  const viewport = useSharedValue<Size>({ width: 0, height: 0 });
  const zoom = useSharedValue<Zoom>({ scale: 1, x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focus = { x: focalX, y: focalY };
    zoom.set(scaleAround(zoom.get(), zoom.get().scale * scaleChange, focus, viewport.get()));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, viewport.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(scaleAround(zoom.get(), scale, { x, y }, viewport.get())));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View onLayout={(event) => viewport.set(event.nativeEvent.layout)} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
