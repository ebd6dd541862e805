/** Under the 100 ms after which a ScrollView repeats its last event, so the list always hears where a scroll ended. */
const paceMs = 75;
/** Well within the rows that a list keeps drawn ahead. */
const stride = 200;

/** A list turns its rows ahead to the other side once it has heard of this many moves that way. */
const movesToTurn = 3;

interface Heard {
  offset: number;
  at: number;
  way: number;
  moves: number;
}

const lastHeard = new WeakMap<EventTarget, Heard>();

/** Screens act at once on leaving or reaching an end. */
export function isNearAnEnd({
  scrollTop,
  scrollHeight,
  clientHeight,
}: Element): boolean {
  return Math.min(scrollTop, scrollHeight - clientHeight - scrollTop) < stride;
}

function thinOut(event: Event): void {
  const scroller = event.target as Element;
  const heard = lastHeard.get(scroller);
  if (!heard) return;
  const { scrollTop: offset } = scroller;
  const way = Math.sign(offset - heard.offset);
  const moves = way === heard.way ? heard.moves : 0;
  const canWait =
    moves >= movesToTurn &&
    event.timeStamp - heard.at < paceMs &&
    Math.abs(offset - heard.offset) < stride &&
    !isNearAnEnd(scroller);
  if (canWait) event.stopPropagation();
  else
    lastHeard.set(scroller, {
      offset,
      at: event.timeStamp,
      way,
      moves: moves + 1,
    });
}

function skipWheel(event: Event): void {
  if (event.composedPath().some(target => lastHeard.has(target)))
    event.stopPropagation();
}

/**
 * React walks the whole depth of the app for each event, and twice for each pass of a list.
 * So a list hears of a scroll a few frames at a time, and never of the wheel.
 */
export function paceScrolling(scroller: Element): void {
  lastHeard.set(scroller, { offset: 0, at: 0, way: 0, moves: 0 });
  addEventListener('scroll', thinOut, true);
  addEventListener('wheel', skipWheel, { capture: true, passive: true });
}
