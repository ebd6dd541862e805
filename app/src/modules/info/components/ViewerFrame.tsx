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
  // As a web view spells it: in lower case, and without a default port.
  const { href, origin } = new URL(url);
  const fail = (): void => onEvent({ type: 'failed', reason: 'offline' });
  // The system ends the page when short of memory, which leaves the view blank.
  const interrupt = (): void =>
    onEvent({ type: 'failed', reason: 'interrupted' });

  function receive({ nativeEvent }: WebViewMessageEvent): void {
    const event = JSON.parse(nativeEvent.data) as ViewerEvent;
    if (event.type === 'ready') {
      // Android lets any page load if the check below takes over 250 ms to answer.
      view.current?.injectJavaScript(
        `if (location.origin === ${JSON.stringify(origin)}) window.postMessage(${JSON.stringify(request)}, location.origin); true;`,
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
      onShouldStartLoadWithRequest={target => target.url.startsWith(href)}
      // What is not listed would skip that check, and be handed to another app.
      originWhitelist={['*']}
      // It would tell Google or Tencent of the page.
      fraudulentWebsiteWarningEnabled={false}
      onMessage={receive}
      onError={fail}
      onHttpError={fail}
      onContentProcessDidTerminate={interrupt}
      onRenderProcessGone={interrupt}
      allowsLinkPreview={false}
    />
  );
}
