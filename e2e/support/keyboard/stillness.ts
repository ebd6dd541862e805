/** Runs in the page. Reports whatever glides although the person asked for reduced motion. */
export function watchForMotion(): void {
  const { reportFault } = window as never as {
    reportFault(fault: string): void;
  };
  for (const method of ['scroll', 'scrollTo', 'scrollBy'] as const) {
    const scroll = Element.prototype[method];
    Element.prototype[method] = function (...place: never[]) {
      const { behavior } = Object(place[0]);
      if (behavior === 'smooth') reportFault('A list glided');
      Reflect.apply(scroll, this, place);
    };
  }
  addEventListener('transitionrun', ({ propertyName }) => {
    if (!/color|opacity/.test(propertyName))
      reportFault(`Something moved: ${propertyName}`);
  });
  addEventListener('animationstart', ({ target }) => {
    // A spinner is the only sign that something is under way.
    if (!(target as Element).closest('[role=progressbar]'))
      reportFault('Something was animated');
  });
}
