import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Linking, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { ReactTestInstance } from 'react-test-renderer';
import { ErrorState } from '~/common/ui';
import { i18n } from '~/i18n';
import { places, tabPaths } from '~/navigation/places';
import { screens } from '~/navigation/screens';
import { reportCrash } from '~/services/crashes/crashReports';
import { aResidence, renderWithServices, type FakeRoutes } from '~/testing';
import { sampleAnswers } from '~/testing/sampleAnswers';
import { Shell } from './Shell';
import { syncModules } from './syncModules';

jest.mock('~/services/crashes/crashReports');
jest.mock('~/styles/fonts', () => ({ useFontsSettled: () => true }));
jest.mock('~/common/ui/screen/keyboard', () => {
  const { createElement } = require('react');
  const { ScrollView, View } = require('react-native');
  const marked = type => props =>
    createElement(type, { ...props, testID: 'clear of the keyboard' });
  return {
    KeyboardAvoidingView: marked(View),
    KeyboardAwareScrollView: marked(ScrollView),
    KeyboardStickyView: marked(View),
  };
});

const insets = { top: 1000, bottom: 2000, left: 0, right: 0 };
const values: Record<string, string> = {
  communityId: 'lilas',
  targetType: 'help',
};

const tabs = Object.entries(tabPaths).map(([name, path]) => ({
  component: `${name}Screen`,
  path,
  audience: 'members',
}));
const stops = [
  ...tabs,
  ...Object.entries(places)
    .filter(([name]) => name !== 'Tabs')
    .map(([name, place]) => ({ ...place, component: screens[name]().name })),
];

async function launch(path: string, signedIn = true, routes: FakeRoutes = {}) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`doorstep://${path}`);
  const memberships = [
    aResidence({ membership: { role: 'referent' } }),
    aResidence({ community: { id: 'roses', name: 'Les Roses' } }),
  ];
  const app = (
    <SafeAreaInsetsContext value={insets}>
      <Shell />
    </SafeAreaInsetsContext>
  );
  return renderWithServices(app, {
    bare: true,
    modules: syncModules,
    routes: { ...sampleAnswers, ...routes },
    memberships,
    signedIn,
  });
}

const lineage = (node: ReactTestInstance | null): ReactTestInstance[] =>
  node ? [node, ...lineage(node.parent)] : [];
const nativeViews = (root: ReactTestInstance) =>
  root.findAll(node => typeof node.type === 'string');

/** Whether some view leaves at least this much room, which only an inset can be. */
function leavesRoom(root: ReactTestInstance, least: number, sides: string[]) {
  return nativeViews(root).some(({ props }) => {
    const style = StyleSheet.flatten([
      props.style,
      props.contentContainerStyle,
    ]);
    return sides.some(side => style[side] >= least);
  });
}

test('no file of a screen is left out below', () => {
  const files = readdirSync(join(__dirname, 'modules'), { recursive: true })
    .map(file => basename(String(file)))
    .filter(file => file.endsWith('Screen.tsx'));
  expect(stops.map(stop => `${stop.component}.tsx`).sort()).toEqual(
    files.sort(),
  );
});

test.each(stops)(
  'doorstep://$path opens $component, clear of the system bars and the keyboard',
  async ({ path, audience, component }) => {
    const { services } = await launch(
      path.replace(/:(\w+)/g, (_match, name) => values[name] ?? 'sample'),
      audience !== 'visitors',
    );
    await screen.findAllByRole('heading');
    await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
    await act(async () => {});

    const shown = screen.UNSAFE_root.find(
      node => (node.type as { name?: string }).name === component,
    );
    expect(reportCrash).not.toHaveBeenCalled();
    expect(shown.findAllByType(ErrorState)).toHaveLength(0);
    const isTab = tabs.some(tab => tab.path === path);
    expect(screen.queryAllByRole('button', { name: 'Back' })).toHaveLength(
      isTab || path === 'welcome' ? 0 : 1,
    );

    const page = isTab ? screen.UNSAFE_root : shown;
    expect(leavesRoom(page, insets.top, ['paddingTop'])).toBe(true);
    expect(leavesRoom(page, insets.bottom, ['paddingBottom', 'height'])).toBe(
      true,
    );
    for (const view of nativeViews(shown)) {
      // A phone draws no text outside a Text, where a browser does.
      if (view.children.some(child => typeof child === 'string'))
        expect(view.type).toBe('Text');
      if (view.type !== 'TextInput') continue;
      expect(lineage(view).map(node => node.props.testID)).toContain(
        'clear of the keyboard',
      );
    }
  },
);

test('a link switches to the community that it names', async () => {
  await launch('help?community=roses');
  expect(
    await screen.findByRole('button', { name: /now Les Roses/ }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: /Help/ })).toBeSelected();
});

describe("Android's Back", () => {
  let handlers: (() => unknown)[];
  beforeEach(() => {
    handlers = [];
    jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_event, handler) => {
        handlers.push(handler);
        return {
          remove: () => void (handlers = handlers.filter(h => h !== handler)),
        };
      });
  });

  // The newest handler is asked first, and the first to answer true ends it.
  const pressBack = () =>
    act(async () => void handlers.findLast(handler => handler()));
  const press = async (name: string | RegExp) =>
    fireEvent.press(await screen.findByRole('button', { name }));

  test('closes a sheet, then the form, which keeps its text', async () => {
    await launch('help/new');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'A ladder?');
    await press('Add a photo');
    await screen.findByText('Take a photo');
    await pressBack();
    expect(screen.queryByText('Take a photo')).toBeNull();
    expect(screen.getByLabelText('Title')).toBeOnTheScreen();

    await pressBack();
    expect(screen.queryByLabelText('Title')).toBeNull();
    await press(/^Ask/);
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
      'A ladder?',
    );
  });

  test("returns from Join's profile to its code, and keeps the name typed", async () => {
    const { community } = aResidence({ community: { id: 'tilleuls' } });
    await launch('join?code=ABCD2345', true, {
      previewInvite: () => ({ community, membership: null }),
    });
    const nameField = () =>
      screen.findByLabelText(i18n.t('communities:profile.name'));
    fireEvent.changeText(await nameField(), 'Ana B.');
    await pressBack();

    const code = await screen.findByLabelText(i18n.t('communities:join.code'));
    fireEvent.changeText(code, 'ABCD2345');
    fireEvent(code, 'submitEditing');
    expect(await nameField()).toHaveDisplayValue('Ana B.');
  });
});
