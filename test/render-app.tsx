import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AppProviders } from '@/app-providers';
import type { AppData } from '@/core/domain/app-data';
import type { FakeServices } from '@dev/fake-services';
import { createTestServices, loadStoredData, setLocalTime } from './test-store';

interface RenderOptions {
  /** The stored data. Omit it and `services` for a fresh install. */
  data?: AppData;
  /** Services from `createTestServices`, when a fake must be configured before launch. */
  services?: FakeServices;
  url?: string;
}

/** Runs timers and promises for `durationMs`. */
export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app through its real routes and store. */
export async function renderApp({
  data,
  url = '/',
  ...options
}: RenderOptions = {}): Promise<FakeServices> {
  const services = options.services ?? (await createTestServices(data));
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTimers(0);
  await advanceTimers(0);
  return services;
}

export async function setForeground(services: FakeServices, isForeground: boolean): Promise<void> {
  act(() => services.lifecycle.emit(isForeground));
  await advanceTimers(0);
}

/** Closes the app and launches it again, at the local `YYYY-MM-DD HH:mm` in `dateTime` if given. */
export async function relaunchApp(services: FakeServices, dateTime?: string): Promise<void> {
  await setForeground(services, false);
  screen.unmount();
  if (dateTime) setLocalTime(dateTime);
  await renderApp({ services });
}

/** Waits for the pending write, then returns what a relaunch would load. */
export async function readSavedData(services: FakeServices): Promise<AppData> {
  await advanceTimers(50);
  return loadStoredData(services);
}
