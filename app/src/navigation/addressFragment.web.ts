// React Navigation reads an address without its fragment, and carries the
// fragment along when it writes one.
export const currentFragment = (): string => window.location.hash;

export function dropFragment(): void {
  const { pathname, search } = window.location;
  window.history.replaceState(window.history.state, '', pathname + search);
}

// A newer link, pasted over an older one, differs only there and loads nothing.
window.addEventListener('popstate', ({ state }) => {
  if (state === null && currentFragment()) window.location.reload();
});
