// Before React DOM.
import './src/common/ui/lists/betweenFrames';
import { registerRootComponent } from 'expo';
import { App } from './src/App';

registerRootComponent(App);
