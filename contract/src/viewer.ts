/** The document viewer: a page of the server that the app embeds. */
export const viewerPath = '/viewer/';

/** The app's answer to `ready`. It travels as a message, so no URL holds the token. */
export interface ViewerRequest {
  fileUrl: string;
  token: string;
  title: string;
  language: string;
  labels: { zoomIn: string; zoomOut: string; page: string };
  colors: { page: string; ground: string; text: string; border: string };
}

export type ViewerFailure =
  'offline' | 'missing' | 'locked' | 'unreadable' | 'interrupted';

export type ViewerEvent =
  | { type: 'ready' }
  | { type: 'shown' }
  | { type: 'failed'; reason: ViewerFailure }
  | { type: 'link'; url: string };
