// All that needs the gesture and animation libraries, which a browser loads as one chunk.
export { Sheet } from '../overlays/Sheet';
export { PhotoViewer } from '../photos/PhotoViewer';
