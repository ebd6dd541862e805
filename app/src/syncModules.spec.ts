import { en } from '~/i18n/en';
import { syncModules } from './syncModules';

test('every kind of item that can be refused has a title on the Not sent screen', () => {
  const names = syncModules
    .flatMap(module => module.outbox ?? [])
    .filter(kind => !kind.quiet)
    .map(kind => kind.name.replace('.', '-'));
  expect(Object.keys(en.unsent.kinds).sort()).toEqual(names.sort());
});
