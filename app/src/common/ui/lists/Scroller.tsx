/** What a list scrolls in. A phone scrolls on a thread of its own, so the list's own will do. */
export const Scroller = undefined;
