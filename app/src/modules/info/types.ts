import type { ViewerEvent, ViewerRequest } from '@doorstep/contract';

export interface ViewerFrameProps {
  url: string;
  /** Handed to the page once it says that it is ready. */
  request: ViewerRequest;
  onEvent: (event: ViewerEvent) => void;
}
