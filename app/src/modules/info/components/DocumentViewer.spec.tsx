import { act, screen } from '@testing-library/react-native';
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
  const postMessage = jest.fn();
  new Function('window', 'location', mockInject.mock.lastCall[0])(
    { postMessage },
    { origin: 'ours' },
  );
  expect(postMessage).toHaveBeenCalledWith(
    expect.objectContaining({ token, fileUrl: '/api/v1/files/f1' }),
    'ours',
  );
});

it('says when a document needs a password', async () => {
  const { tell } = await openViewer();
  tell({ type: 'failed', reason: 'locked' });
  expect(screen.getByText(/protected by a password/)).toBeOnTheScreen();
});
