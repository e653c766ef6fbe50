import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { HtmlViewProps } from '../../src/platform/documents';
import { useTheme } from '../../src/theme/themes';

/** An iframe ignores the viewport meta tag, so this view scales it as a phone's web view does. */
export function BrowserHtmlView({ html, accessibilityLabel }: HtmlViewProps): ReactElement {
  const { tw } = useTheme();
  const [size, setSize] = useState({ width: 1, height: 1 });
  const viewportWidth = Number(
    /name="viewport" content="width=(\d+)/.exec(html)?.[1] ?? size.width,
  );
  // A hidden view has a width of 0.
  const scale = size.width / viewportWidth || 1;
  const frameStyle = {
    position: 'absolute',
    border: 0,
    width: viewportWidth,
    height: size.height / scale,
    transform: `scale(${scale})`,
    transformOrigin: '0 0',
  } as const;
  return (
    <View style={tw`flex-1 overflow-hidden`} onLayout={event => setSize(event.nativeEvent.layout)}>
      <iframe title={accessibilityLabel} sandbox="" srcDoc={html} style={frameStyle} />
    </View>
  );
}
