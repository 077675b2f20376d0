import type { PageViewProps } from '@/contract/printer';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A frame ignores the page's viewport tag, so it is scaled to fit from outside. */
export function FramedPage({ html, width, label }: PageViewProps): ReactNode {
  const [scale, setScale] = useState(0);
  const [loaded, setLoaded] = useState<string | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / width)}
    >
      <iframe
        // A new frame for each page, because loading another into it would add to the browser's history.
        key={html}
        title={label}
        srcDoc={html}
        sandbox="allow-same-origin"
        aria-hidden={loaded !== html}
        onLoad={() => setLoaded(html)}
        style={{
          flex: 'none',
          border: 0,
          width,
          height: `${100 / (scale || 1)}%`,
          scale,
          transformOrigin: '0 0',
        }}
      />
    </View>
  );
}
