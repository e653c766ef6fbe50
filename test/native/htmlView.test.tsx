import { act, render, screen } from '@testing-library/react-native';
import { NativeHtmlView } from '../../src/platform/native/NativeHtmlView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const getWebView = () => screen.getByLabelText('Report preview');

beforeEach(() => {
  render(<NativeHtmlView html="<p>Report</p>" accessibilityLabel="Report preview" />);
});

test('shows the HTML without JavaScript', () => {
  expect(getWebView().props).toMatchObject({
    source: { html: '<p>Report</p>' },
    javaScriptEnabled: false,
  });
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
])('navigation to %s is permitted: %s', (url, isPermitted) => {
  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isPermitted);
});

test.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'recreates the view after %s',
  eventName => {
    const terminatedView = getWebView();

    act(() => terminatedView.props[eventName]());

    expect(getWebView() === terminatedView).toBe(false);
  },
);
