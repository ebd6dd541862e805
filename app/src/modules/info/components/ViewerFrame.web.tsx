import type { ViewerEvent } from '@doorstep/contract';
import { useEffect, useRef, type ReactElement } from 'react';
import type { ViewerFrameProps } from '../types';

export function ViewerFrame({
  url,
  request,
  onEvent,
}: ViewerFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    const { origin } = new URL(url, location.href);
    function receive(message: MessageEvent<string>): void {
      const page = frame.current?.contentWindow;
      if (!page || message.source !== page || message.origin !== origin) return;
      const event = JSON.parse(message.data) as ViewerEvent;
      if (event.type === 'ready') page.postMessage(request, origin);
      onEvent(event);
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [url, request, onEvent]);

  return <iframe ref={frame} src={url} title={request.title} style={fill} />;
}

const fill = { width: '100%', flex: 1, border: 0 };
