import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** The keyboard does not resize the window, so a list needs this to scroll its last rows above it. */
export function KeyboardSpacer(): ReactNode {
  const height = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return <View style={{ height }} />;
}
