import { startTransition } from 'react';

/** How long an update goes on making way. Also the wait for a frame, which a hidden page never draws. */
const patienceMs = 150;
let makesWayUntil = 0;

const tasks: (() => void)[] = [];
const { port1, port2 } = new MessageChannel();
port1.onmessage = () => tasks.shift()?.();

function post(): void {
  port2.postMessage(null);
}

function postAfterFrame(): void {
  const frame = requestAnimationFrame(go);
  const timer = setTimeout(go, patienceMs);
  function go(): void {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
    post();
  }
}

// React cuts a transition into slices, but during a scroll Chromium runs them all before it draws a frame.
// React queues them with `setImmediate` where there is one, so this module must run before React DOM.
Object.assign(globalThis, {
  setImmediate(task: () => void): void {
    tasks.push(task);
    if (performance.now() < makesWayUntil) postAfterFrame();
    else post();
  },
});

/** Renders what `update` changes a slice at a time, with a frame between each two. */
export function renderBetweenFrames(update: () => void): void {
  makesWayUntil = performance.now() + patienceMs;
  startTransition(update);
}
