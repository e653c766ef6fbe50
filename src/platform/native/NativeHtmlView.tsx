import { type ReactElement, useState } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '../documents';

export function NativeHtmlView({ html, accessibilityLabel }: HtmlViewProps): ReactElement {
  // The system can end the renderer process of a web view, which then stays blank.
  const [restartCount, setRestartCount] = useState(0);
  const restartView = (): void => setRestartCount(restartCount + 1);
  return (
    <WebView
      key={restartCount}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      textZoom={100}
      // The library opens every URL outside this list in the browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onContentProcessDidTerminate={restartView}
      onRenderProcessGone={restartView}
    />
  );
}
