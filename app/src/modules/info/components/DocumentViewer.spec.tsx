import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderWithServices } from '~/testing';
import { DocumentViewer } from './DocumentViewer';

const mockInject = jest.fn();
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: mockInject }));
      return createElement('WebView', { testID: 'web view', ...props });
    },
  };
});

async function openViewer() {
  const { services } = await renderWithServices(
    <DocumentViewer fileUrl="/api/v1/files/f1" title="Minutes" />,
  );
  const view = screen.getByTestId('web view').props;
  const tell = event =>
    act(() => view.onMessage({ nativeEvent: { data: JSON.stringify(event) } }));
  return { view, tell, token: services.session.token };
}

it('hands the token to our own page by message, and lets no other page load', async () => {
  const { view, tell, token } = await openViewer();
  expect(view.source.uri).toMatch(/\/viewer\/$/);
  expect(view.onShouldStartLoadWithRequest({ url: view.source.uri })).toBe(
    true,
  );
  expect(
    view.onShouldStartLoadWithRequest({ url: 'https://example.org/viewer/' }),
  ).toBe(false);

  tell({ type: 'ready' });
  function postedOn(origin: string) {
    const postMessage = jest.fn();
    new Function('window', 'location', mockInject.mock.lastCall[0])(
      { postMessage },
      { origin },
    );
    return postMessage.mock.calls;
  }
  expect(postedOn('https://doorstep.test')).toEqual([
    [
      expect.objectContaining({ token, fileUrl: '/api/v1/files/f1' }),
      'https://doorstep.test',
    ],
  ]);
  expect(postedOn('https://example.org')).toEqual([]);
});

it("hands no address to another app, through the library's own filter", async () => {
  const { view } = await openViewer();
  const shared = jest.requireActual('react-native-webview/lib/WebViewShared');
  const load = jest.fn();
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(true);
  shared.createOnShouldStartLoadWithRequest(
    load,
    view.originWhitelist ?? shared.defaultOriginWhitelist,
    view.onShouldStartLoadWithRequest,
  )({ nativeEvent: { url: 'sms:123', lockIdentifier: 1 } });
  expect(load).toHaveBeenCalledWith(false, 'sms:123', 1);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'opens a new view after the system ended the page: %s',
  async event => {
    const { view, tell } = await openViewer();
    tell({ type: 'shown' });
    act(() => view[event]());
    expect(screen.queryByTestId('web view')).toBeNull();
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(screen.getByTestId('web view')).toBeOnTheScreen();
  },
);

it('says when a document needs a password', async () => {
  const { tell } = await openViewer();
  tell({ type: 'failed', reason: 'locked' });
  expect(screen.getByText(/protected by a password/)).toBeOnTheScreen();
});
