import { act, fireEvent, screen } from '@testing-library/react-native';
import { runInNewContext } from 'node:vm';

import { renderInApp } from '../../../test/renderInApp';
import { useSession } from '../../stores/sessionStore';
import Viewer from './Viewer';

const PAGE = 'https://office.example.com/viewer/';
const mockInject = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: mockInject }));
      return <View {...props} />;
    },
  };
});

const webView = () => screen.getByTestId('viewer');
const pageTells = (news) =>
  fireEvent(webView(), 'message', { nativeEvent: { data: JSON.stringify(news) } });

/** Runs the script that the app last injected, as the page at `href` would. */
function commandsReaching(href) {
  const viewer = { open: jest.fn(), zoomTo: jest.fn() };
  runInNewContext(mockInject.mock.lastCall[0], { location: { href }, viewer });
  return viewer;
}

function renderViewer(title = '说明书.pdf') {
  const onRetry = jest.fn();
  const caller = { serverUrl: 'https://office.example.com:443', token: 'the-token' };
  useSession.setState({ workspace: { caller } });
  mockInject.mockClear();
  renderInApp(<Viewer id="f1" title={title} onRetry={onRetry} />);
  return onRetry;
}

test('the WebView opens our server’s page, and only that page is given the sign-in', () => {
  const title = `水泵 "A"'); \\ </script>.pdf`;
  renderViewer(title);
  expect(webView().props.source).toEqual({ uri: PAGE });
  expect(mockInject).not.toHaveBeenCalled();

  pageTells({ phase: 'ready' });
  const source = {
    uri: 'https://office.example.com:443/api/files/f1',
    headers: { Authorization: 'Bearer the-token' },
  };
  expect(commandsReaching(PAGE).open).toHaveBeenCalledWith(
    expect.objectContaining({ source, title }),
  );
  expect(commandsReaching('https://wifi.example.net/login').open).not.toHaveBeenCalled();
});

test('the WebView goes nowhere else, and hands no address to the phone’s browser', () => {
  renderViewer();
  const { onShouldStartLoadWithRequest, originWhitelist } = webView().props;
  const addresses = [
    PAGE,
    'https://office.example.com.example.net/viewer/',
    'https://office.example.com/docs',
    'tel:10086',
  ];

  expect(originWhitelist).toEqual(['*']);
  expect(addresses.filter((url) => onShouldStartLoadWithRequest({ url }))).toEqual([PAGE]);
});

test('progress shows until the file does, and then it can be enlarged', () => {
  renderViewer();
  const zoomIn = () => screen.getByRole('button', { name: '放大' });
  pageTells({ phase: 'ready' });
  pageTells({ percent: 40 });
  expect(screen.getByText('40%')).toBeOnTheScreen();
  expect(zoomIn()).toBeDisabled();

  pageTells({ phase: 'shown' });
  pageTells({ page: 2, pageCount: 9 });
  fireEvent.press(zoomIn());
  expect(screen.queryByTestId('viewer-loading')).toBeNull();
  expect(screen.getByText('第 2/9 页')).toBeOnTheScreen();
  expect(commandsReaching(PAGE).zoomTo).toHaveBeenCalledWith(1.5);
});

test.each([
  ['error', /需要联网/],
  ['httpError', /需要联网/],
  ['renderProcessGone', /内存不足/],
  ['contentProcessDidTerminate', /内存不足/],
])('the WebView’s %s event gives a message and another try', (event, message) => {
  const onRetry = renderViewer();
  fireEvent(webView(), event);

  expect(screen.getByText(message)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: '重试' }));
  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('a WebView too old for pdf.js says what to update', () => {
  renderViewer();
  pageTells({ failure: 'outdated' });
  expect(screen.getByText(/Android System WebView/)).toBeOnTheScreen();
});

test('a page that never answers, such as a Wi-Fi login, is given up on', () => {
  jest.useFakeTimers();
  renderViewer();
  act(() => jest.advanceTimersByTime(30_000));
  jest.useRealTimers();
  expect(screen.getByText(/需要联网/)).toBeOnTheScreen();
});
