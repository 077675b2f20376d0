import { Children, useDeferredValue, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { CORNER, SIZE, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/use-scheme';

import { Tappable } from './tappable';
import { Text } from './text';

interface Props {
  label: string;
  caption?: string | null;
  /** Makes it a switch; without this it is a plain button. */
  chosen?: boolean;
  onPress(): void;
}

export function Chip({ label, caption, chosen, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role={chosen === undefined ? 'button' : 'checkbox'}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen]}
    >
      <Text variant="label" ink={chosen === false ? 'neutral' : 'brand'} numberOfLines={1}>
        {label}
      </Text>
      {!!caption && (
        <Text variant="caption" ink="muted" numberOfLines={1}>
          {caption}
        </Text>
      )}
    </Tappable>
  );
}

// Later children are past the edge of a phone's screen, so they mount after the first frame.
const INITIAL_CHILD_COUNT = 4;

/** A line that scrolls sideways, out through the gutter of the page or card that holds it. */
export function Strip({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const mountedChildCount = useDeferredValue(Infinity, INITIAL_CHILD_COUNT);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {Children.toArray(children).slice(0, mountedChildCount)}
    </ScrollView>
  );
}

const useStyles = themed((scheme) => ({
  chip: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: 240,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: 2,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: scheme.border,
    backgroundColor: scheme.card,
  },
  chosen: { borderColor: scheme.ink.brand, backgroundColor: scheme.tint.brand },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  stripContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
}));
