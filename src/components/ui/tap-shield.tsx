import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

import { SIZE } from '@/constants/theme';

// The screen answers a tap before the second tap of a double lands, and by then another button can
// be under the thumb: Save where Add payment was, or the next order's Mark Delivered.
const DOUBLE_TAP_MS = 400;

const useLastTap = create<{ spot: { left: number; top: number } | null }>(() => ({ spot: null }));
let lifting: ReturnType<typeof setTimeout> | undefined;

/** Makes the spot of a press deaf for a moment. A press from a keyboard has no spot. */
export function shieldSpotOf(press?: GestureResponderEvent): void {
  const { pageX, pageY } = press?.nativeEvent ?? {};
  if (!pageX || !pageY) return;
  useLastTap.setState({ spot: { left: pageX - SIZE.target / 2, top: pageY - SIZE.target / 2 } });
  clearTimeout(lifting);
  lifting = setTimeout(() => useLastTap.setState({ spot: null }), DOUBLE_TAP_MS);
}

/** Goes last in anything that fills the window. */
export function TapShield(): ReactNode {
  const { spot } = useLastTap();
  const size = spot ? SIZE.target : 0;
  return (
    <View collapsable={false} style={[{ position: 'absolute', width: size, height: size }, spot]} />
  );
}
