import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useNotice } from '@/stores/notice';

/** An `onLayout` for a footer that can be taller than one button. Notices then float above it. */
export function useNoticeClearance(): (event: LayoutChangeEvent) => void {
  const [height, setHeight] = useState(0);
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    useNotice.setState({ clearance: height });
    return () => useNotice.setState({ clearance: 0 });
  }, [focused, height]);
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}
