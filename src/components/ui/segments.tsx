import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CORNER, DEPTH, SIZE, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/use-scheme';

import { layout } from './layout';
import { SliderMark, usePlaces } from './slider-mark';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props<T> {
  label: string;
  options: readonly T[];
  nameOf(option: T): string;
  value: T;
  onChange(option: T): void;
}

/** One choice of a few, on a track with a sliding thumb. It scrolls when crowded. */
export function Segments<T extends string>({
  label,
  options,
  nameOf,
  value,
  onChange,
}: Props<T>): ReactNode {
  const styles = useStyles();
  const [places, measure] = usePlaces();
  const track = useRef<ScrollView>(null);
  const trackWidth = useRef(0);
  const still = useReducedMotion();
  const chosen = places[value];
  // The sliding thumb needs a measured layout, so the first frames draw a static one instead.
  const [wasTouched, setWasTouched] = useState(false);
  const isThumbSliding = wasTouched && chosen !== undefined;
  const thumb = <View style={styles.thumb} />;
  // Bringing the choice to the middle shows the ones beyond it.
  useEffect(() => {
    if (!chosen || !trackWidth.current) return;
    const x = Math.max(0, chosen.x - (trackWidth.current - chosen.width) / 2);
    track.current?.scrollTo({ x, animated: !still });
  }, [chosen, still]);
  return (
    <ScrollView
      ref={track}
      onLayout={({ nativeEvent }) => (trackWidth.current = nativeEvent.layout.width)}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.track}
      contentContainerStyle={layout.grow}
    >
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {isThumbSliding && (
          <SliderMark place={chosen} style={styles.mark}>
            {thumb}
          </SliderMark>
        )}
        {options.map((option) => (
          <Tappable
            key={option}
            role="radio"
            aria-checked={option === value}
            onLayout={measure(option)}
            onPressIn={() => setWasTouched(true)}
            onPress={() => onChange(option)}
            style={styles.option}
          >
            {!isThumbSliding && option === value && thumb}
            <Text variant="label" ink={option === value ? 'brand' : 'neutral'}>
              {nameOf(option)}
            </Text>
          </Tappable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themed((scheme) => ({
  track: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: CORNER.control,
    backgroundColor: scheme.track,
  },
  options: { flexGrow: 1, flexDirection: 'row' },
  mark: { top: 0, bottom: 0 },
  thumb: {
    position: 'absolute',
    inset: 3,
    borderRadius: CORNER.control - 3,
    backgroundColor: scheme.thumb,
    boxShadow: DEPTH.card,
  },
  option: {
    flexGrow: 1,
    minWidth: SIZE.target,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.sm + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
