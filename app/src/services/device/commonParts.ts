import { AppState } from 'react-native';
import { reportCrash } from '../crashes/crashReports';
import { Observable, type Watchable } from '../util/Observable';
import { systemTimers } from './systemTimers';
import type { Device, SocketLink, SocketListener } from './types';

function openSocket(url: string, listener: SocketListener): SocketLink {
  const socket = new WebSocket(url);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = event => listener.onText(String(event.data));
  socket.onclose = event => listener.onClose(event.code);
  return socket;
}

function watchForeground(): Watchable<boolean> {
  const isInForeground = new Observable(AppState.currentState !== 'background');
  // iOS says "inactive" under a system prompt, while the screen is still shown.
  AppState.addEventListener('change', state =>
    isInForeground.set(state !== 'background'),
  );
  return isInForeground;
}

/** The parts of a device that phones and browsers provide in the same way. */
export function commonParts(): Pick<
  Device,
  'openSocket' | 'isInForeground' | 'timers' | 'random' | 'reportError'
> {
  return {
    openSocket,
    isInForeground: watchForeground(),
    timers: systemTimers,
    random: Math.random,
    reportError: reportCrash,
  };
}
