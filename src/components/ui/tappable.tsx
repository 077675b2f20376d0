import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { MOTION } from '@/constants/theme';
import { useWiring } from '@/hooks/use-services';

import { shieldSpotOf } from './tap-shield';

const MovingPressable = Animated.createAnimatedComponent(Pressable);
const EASING = {
  transitionProperty: 'transform',
  transitionDuration: MOTION.press,
  transitionTimingFunction: 'ease-out',
};

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** Whether being disabled dims it. */
  faded?: boolean;
  /** It is meant to be tapped several times running. */
  repeats?: boolean;
  /** Shrinks smoothly. Small controls shrink at once: they are many, and easing is slow to mount. */
  eases?: boolean;
  onPress(): void;
}

/** A surface that shrinks and ticks under the thumb. */
export function Tappable({
  style,
  onPress,
  onPressIn,
  disabled,
  repeats,
  eases,
  faded = !!disabled,
  role = 'button',
  ...rest
}: Props): ReactNode {
  const { haptics } = useWiring().device;
  const [pressed, setPressed] = useState(false);
  const still = useReducedMotion();
  const Surface = eases ? MovingPressable : Pressable;
  return (
    <Surface
      {...rest}
      role={role}
      disabled={disabled}
      onPressIn={(event) => {
        setPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={() => setPressed(false)}
      onPress={(press) => {
        if (role === 'button' && !repeats) shieldSpotOf(press);
        haptics.tap();
        onPress();
      }}
      style={[
        style,
        {
          opacity: faded ? 0.5 : pressed ? 0.85 : 1,
          transform: [{ scale: pressed && !still ? MOTION.pressScale : 1 }],
        },
        eases && (EASING as ViewStyle),
      ]}
    />
  );
}
