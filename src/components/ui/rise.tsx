import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { MOTION, SPACE } from '@/constants/theme';

const motion = css.create({
  rise: {
    animationName: css.keyframes({ from: { opacity: 0.6, transform: [{ translateY: SPACE.xl }] } }),
    animationDuration: MOTION.enter,
    animationTimingFunction: 'ease-out',
  },
});

/** How overlays arrive. They can be read and used from their first frame. */
export function Rise({ style, ...rest }: ViewProps): ReactNode {
  const still = useReducedMotion();
  return <Animated.View {...rest} style={[style, !still && motion.rise]} />;
}
