import { useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { PlacedLine } from '../../engine/sheet/display/types';

interface Props {
  line: PlacedLine;
  index: number;
  color: string;
}

const SLIDE = { duration: 150 };
// The band is moved and stretched by a transform alone, which costs no layout.
const BASE_HEIGHT = 100;

/** The band behind the current line. It slides to the next line, and jumps anywhere else. */
export function Highlight({ line, index, color }: Props) {
  const top = useSharedValue(line.top);
  const height = useSharedValue(line.height);
  const lastIndex = useRef(index);

  useLayoutEffect(() => {
    const slides = index === lastIndex.current + 1;
    lastIndex.current = index;
    top.set(slides ? withTiming(line.top, SLIDE) : line.top);
    height.set(slides ? withTiming(line.height, SLIDE) : line.height);
  }, [index, line.top, line.height, top, height]);

  const place = useAnimatedStyle(() => ({
    transform: [
      { translateY: top.get() + (height.get() - BASE_HEIGHT) / 2 },
      { scaleY: height.get() / BASE_HEIGHT },
    ],
  }));
  return (
    <Animated.View testID="highlight" style={[styles.band, { backgroundColor: color }, place]} />
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, left: 0, right: 0, height: BASE_HEIGHT },
});
