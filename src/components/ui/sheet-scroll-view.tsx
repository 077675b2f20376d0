import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { SPACE } from '@/constants/theme';

import { layout } from './layout';

// Keeps the field's label visible above its input.
const LABEL_OFFSET = 40;

/**
 * The keyboard shrinks a sheet after an input takes focus, which can clip that input.
 * KeyboardAwareScrollView would add the keyboard's height a second time.
 */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_, top) =>
        scrollView.current?.scrollTo({ y: Math.max(0, top - LABEL_OFFSET) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={[layout.column, styles.content]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md, paddingBottom: SPACE.xs } });
