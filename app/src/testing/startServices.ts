import {
  createServices,
  type AppServices,
  type Cancel,
  type SyncModule,
} from '~/services/core';
import type { FakeWorld } from './fakeWorld';

export interface RunningApp extends AppServices {
  quit: Cancel;
}

/** Starts the services with no screen. Needs Jest's fake timers. */
export async function startServices(
  { device }: FakeWorld,
  modules: SyncModule[] = [],
  language = 'en',
): Promise<RunningApp> {
  const app = createServices({ device, modules, language: () => language });
  const quit = app.session.start();
  await pass(0);
  return { ...app, quit };
}

export async function pass(ms: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(ms);
}
