import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import type { PageViewProps } from '@/contract/printer';

/** The page's viewport tag fits it to the view, and a pinch enlarges it. */
export function PhonePageView({ html, label, onFail }: PageViewProps): ReactNode {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      textZoom={100}
      onError={onFail}
      // A phone that is short of memory ends the page's process, which leaves the view blank.
      onRenderProcessGone={onFail}
      onContentProcessDidTerminate={onFail}
    />
  );
}
