import type { ReactNode } from 'react';
import {
  BackHandler,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LockVeil } from '@/components/lock/lock-veil';
import { useScheme } from '@/hooks/use-scheme';
import { useLockState } from '@/stores/lock';

import { layout } from './layout';
import { TapShield } from './tap-shield';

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
  const locked = useLockState() === 'locked';
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={locked ? 'Kadebook' : title}
      onRequestClose={locked ? BackHandler.exitApp : onDismiss}
    >
      <LockVeil>
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard's height includes the bottom inset, which a sheet already pads.
          keyboardVerticalOffset={-bottom}
          style={[layout.fill, { backgroundColor }, style]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
      </LockVeil>
      <TapShield />
    </Modal>
  );
}
