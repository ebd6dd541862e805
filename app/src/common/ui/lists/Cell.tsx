/** What a list wraps each row in. A phone's screen reader goes by position, so the list's own does. */
export const Cell = undefined;
