import type { ViewerEvent } from '@doorstep/contract';
import { useRef, type ReactElement } from 'react';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import type { ViewerFrameProps } from '../types';

export function ViewerFrame({
  url,
  request,
  onEvent,
}: ViewerFrameProps): ReactElement {
  const view = useRef<WebView>(null);
  const fail = (): void => onEvent({ type: 'failed', reason: 'offline' });

  function receive({ nativeEvent }: WebViewMessageEvent): void {
    const event = JSON.parse(nativeEvent.data) as ViewerEvent;
    if (event.type === 'ready') {
      view.current?.injectJavaScript(
        `window.postMessage(${JSON.stringify(request)}, location.origin); true;`,
      );
    }
    onEvent(event);
  }

  return (
    <WebView
      ref={view}
      source={{ uri: url }}
      accessibilityLabel={request.title}
      // The page is given the token, so no other may load in its place.
      onShouldStartLoadWithRequest={target => target.url.startsWith(url)}
      onMessage={receive}
      onError={fail}
      onHttpError={fail}
      allowsLinkPreview={false}
    />
  );
}
