import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { ScreenName } from '~/common/routes';
import { places, tabPaths } from '~/navigation/places';
import { reportCrash } from '~/services/crashes/crashReports';
import { aResidence, renderWithServices } from '~/testing';
import { sampleAnswers } from '~/testing/sampleAnswers';
import { Shell } from './Shell';
import { syncModules } from './syncModules';

jest.mock('~/services/crashes/crashReports');
jest.mock('~/styles/fonts', () => ({ useFontsSettled: () => true }));

const tabs = Object.values(tabPaths).map(path => ({
  path,
  audience: 'members',
}));
const values: Record<string, string> = {
  communityId: 'lilas',
  targetType: 'help',
};
const { Tabs: _tabs, ...others }: Record<ScreenName, (typeof tabs)[number]> =
  places;

async function launch(path: string, signedIn: boolean) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`doorstep://${path}`);
  const memberships = [
    aResidence({ membership: { role: 'referent' } }),
    aResidence({ community: { id: 'roses', name: 'Les Roses' } }),
  ];
  return renderWithServices(<Shell />, {
    bare: true,
    modules: syncModules,
    routes: sampleAnswers,
    memberships,
    signedIn,
  });
}

test.each([...tabs, ...Object.values(others)])(
  'doorstep://$path opens its screen',
  async ({ path, audience }) => {
    const { services } = await launch(
      path.replace(/:(\w+)/g, (_match, name) => values[name] ?? 'sample'),
      audience !== 'visitors',
    );
    await screen.findAllByRole('heading');
    await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
    await act(async () => {});

    expect(reportCrash).not.toHaveBeenCalled();
    const isHome = path === 'welcome' || tabs.some(tab => tab.path === path);
    expect(screen.queryAllByRole('button', { name: 'Back' })).toHaveLength(
      isHome ? 0 : 1,
    );
  },
);

test('a link switches to the community that it names', async () => {
  await launch('help?community=roses', true);
  expect(
    await screen.findByRole('button', { name: /now Les Roses/ }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: /Help/ })).toBeSelected();
});
