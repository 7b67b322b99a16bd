import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

async function renderWebView() {
  const handlers = { onLoad: jest.fn(), onError: jest.fn() };
  await render(<NativeWebView url="https://news.test/1" title="Headline" {...handlers} />);
  return { webView: screen.getByLabelText('Headline'), ...handlers };
}

test('the web view opens the URL', async () => {
  const { webView } = await renderWebView();
  expect(webView).toHaveProp('source', { uri: 'https://news.test/1' });
});

test('a load event calls onLoad', async () => {
  const { webView, onLoad } = await renderWebView();
  await fireEvent(webView, 'load');
  expect(onLoad).toHaveBeenCalledTimes(1);
});

test.each(['error', 'httpError', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'the event %s calls onError',
  async (eventName) => {
    const { webView, onError } = await renderWebView();
    await fireEvent(webView, eventName);
    expect(onError).toHaveBeenCalledTimes(1);
  },
);
