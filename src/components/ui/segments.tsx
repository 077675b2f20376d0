import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CORNER, DEPTH, SIZE, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/use-scheme';

import { layout } from './layout';
import { useScrollOverflow } from './scroll-overflow';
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
  const [optionLayouts, measure] = usePlaces();
  const scrollView = useRef<ScrollView>(null);
  const { scrollViewProps, indicators, getViewportWidth } = useScrollOverflow();
  const isMotionReduced = useReducedMotion();
  const selectedLayout = optionLayouts[value];
  // The sliding thumb needs a measured layout, so the first frames draw a static one instead.
  const [wasTouched, setWasTouched] = useState(false);
  const isThumbSliding = wasTouched && selectedLayout !== undefined;
  const thumb = <View style={styles.thumb} />;
  // Centring the selected option reveals its neighbours.
  const centreOption = useEffectEvent(({ x, width }: LayoutRectangle) => {
    if (getViewportWidth() === 0) return;
    const offset = Math.max(0, x - (getViewportWidth() - width) / 2);
    scrollView.current?.scrollTo({ x: offset, animated: !isMotionReduced });
  });
  useEffect(() => {
    if (selectedLayout) centreOption(selectedLayout);
  }, [selectedLayout]);
  return (
    <View style={styles.track}>
      <ScrollView
        ref={scrollView}
        {...scrollViewProps}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.grow}
      >
        <View role="radiogroup" aria-label={label} style={styles.options}>
          {isThumbSliding && (
            <SliderMark place={selectedLayout} style={styles.mark}>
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
      {indicators}
    </View>
  );
}

const useStyles = themed((scheme) => ({
  track: {
    overflow: 'hidden',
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
