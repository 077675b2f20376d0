import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useScheme } from '@/hooks/use-scheme';

import { layout } from './layout';

interface Props {
  title: string;
  /** Called for a tap outside and for Android's Back. */
  onDismiss(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The dimmed layer under sheets and dialogs. It keeps them above the keyboard. */
export function Overlay({ title, onDismiss, style, children }: Props): ReactNode {
  const backgroundColor = useScheme().scrim;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor }, style]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
