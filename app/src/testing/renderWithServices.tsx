import {
  NavigationContainer,
  type NavigationAction,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, waitFor } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { KitRoot } from '~/common/ui';
import { i18n } from '~/i18n';
import {
  createServices,
  ServicesProvider,
  useSession,
  type Services,
  type SyncModule,
} from '~/services';
import { createWorld, type FakeWorld, type WorldOptions } from './fakeWorld';

interface RenderOptions extends WorldOptions {
  modules?: SyncModule[];
  /** For a subject that brings its own navigation container and kit root. */
  bare?: boolean;
}

export interface Rendered extends FakeWorld {
  services: Services;
  /** Where the subject tried to go: `{type: 'NAVIGATE', payload: {name, params}}`. */
  navigations: NavigationAction[];
}

const Stack = createNativeStackNavigator();

function OnceStarted({ children }: { children: ReactNode }): ReactNode {
  return useSession().status === 'starting' ? null : children;
}

/** Shows a component as one screen of a signed-in app, on the real services over stand-ins. */
export async function renderWithServices(
  subject: ReactElement,
  { modules = [], bare = false, ...options }: RenderOptions = {},
): Promise<Rendered> {
  const world = await createWorld(options);
  const app = createServices({
    device: world.device,
    modules,
    language: () => i18n.language,
  });
  const navigations: NavigationAction[] = [];
  const asScreen = (
    <NavigationContainer onUnhandledAction={action => navigations.push(action)}>
      <KitRoot>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Subject">{() => subject}</Stack.Screen>
        </Stack.Navigator>
      </KitRoot>
    </NavigationContainer>
  );

  render(
    <ServicesProvider services={app}>
      {bare ? subject : <OnceStarted>{asScreen}</OnceStarted>}
    </ServicesProvider>,
  );
  await waitFor(() =>
    expect(app.session.state.get().status).not.toBe('starting'),
  );
  await act(async () => {});
  return {
    ...world,
    navigations,
    get services() {
      return app.current.get();
    },
  };
}
