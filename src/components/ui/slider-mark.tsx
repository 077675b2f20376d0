import { useState, type ReactNode } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { MOTION } from '@/constants/theme';

type Measure = (key: string) => (event: LayoutChangeEvent) => void;

/** Remembers where each choice in a row lies. Their widths follow their words. */
export function usePlaces(): [Record<string, LayoutRectangle>, Measure] {
  const [places, setPlaces] = useState<Record<string, LayoutRectangle>>({});
  const measure: Measure =
    (key) =>
    ({ nativeEvent: { layout } }) => {
      // A hidden screen measures as nothing.
      if (layout.width > 0) setPlaces((known) => ({ ...known, [key]: layout }));
    };
  return [places, measure];
}

interface Props extends ViewProps {
  place: LayoutRectangle | undefined;
}

/** The mark that slides to the chosen one of a row. */
export function SliderMark({ place, style, children }: Props): ReactNode {
  const still = useReducedMotion();
  if (!place) return null;
  return (
    <Animated.View
      style={[
        style,
        {
          position: 'absolute',
          left: 0,
          width: place.width,
          transform: [{ translateX: place.x }],
          transitionProperty: ['transform', 'width'],
          transitionDuration: still ? 0 : MOTION.slide,
          transitionTimingFunction: 'ease-out',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
