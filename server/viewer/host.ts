import type { ViewerEvent, ViewerRequest } from '@doorstep/contract';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

export function tellApp(event: ViewerEvent): void {
  const message = JSON.stringify(event);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else window.parent.postMessage(message, '*');
}

/** In a phone's web view the page is its own parent, so one check serves both. */
export function askApp(): Promise<ViewerRequest> {
  return new Promise(resolve => {
    window.addEventListener('message', event => {
      if (event.source === window.parent) resolve(event.data);
    });
    tellApp({ type: 'ready' });
  });
}
