import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { StoreApi } from 'zustand';
import { iosLifecycle } from '@/core/services/lifecycle/ios-lifecycle';
import { readMoment } from '@/core/store/app-store';
import { clearBrowserFiles, persistBrowserFiles } from './browser-files';
import { createFakeServices, getFakeStates, type FakeServices } from './fake-services';
import { isScenarioName, SCENARIOS, type Scenario, type ScenarioName } from './scenarios/scenarios';
import { seedData } from './seed-data';
import { createMemoryStorage, DEV_KEY_PREFIX } from './storage.fake';

export interface DevEnvironment {
  services: FakeServices;
  stop: () => void;
}

/** Reads `?scenario=NAME` and removes it from the URL, so that a reload keeps the data. */
export function takeScenarioFromUrl(): ScenarioName | undefined {
  if (Platform.OS !== 'web') return undefined;
  const url = new URL(window.location.href);
  const name = url.searchParams.get('scenario');
  if (name === null) return undefined;
  if (!isScenarioName(name)) {
    throw new RangeError(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, got ${name}`,
    );
  }
  url.searchParams.delete('scenario');
  window.history.replaceState(null, '', url);
  return name;
}

/** Restores a fake's state from an earlier run and saves each change. */
async function persistFakeState(name: string, state: StoreApi<object>): Promise<() => void> {
  const key = DEV_KEY_PREFIX + name;
  const payload = await AsyncStorage.getItem(key);
  if (payload !== null) state.setState(JSON.parse(payload));
  return state.subscribe((value) => void AsyncStorage.setItem(key, JSON.stringify(value)));
}

/** Creates the fakes. With a `scenarioName`, it first replaces all stored data. */
export async function startDevEnvironment(scenarioName?: ScenarioName): Promise<DevEnvironment> {
  const scenario: Scenario | undefined = scenarioName && SCENARIOS[scenarioName];
  if (scenario) await Promise.all([AsyncStorage.clear(), clearBrowserFiles()]);
  const backingStorage = scenario?.isInMemory ? createMemoryStorage() : AsyncStorage;
  const services = { ...createFakeServices(backingStorage), createId: randomUUID };
  const fakeStates = scenario?.isInMemory ? [] : Object.entries(getFakeStates(services));
  const stopFunctions = await Promise.all(
    fakeStates.map(([name, state]) => persistFakeState(name, state)),
  );
  if (!scenario?.isInMemory) stopFunctions.push(await persistBrowserFiles(services.files));
  stopFunctions.push(iosLifecycle.subscribe(services.lifecycle.emit));

  performance.mark('dev-scenario-start');
  const data = scenario?.createData?.(readMoment(services.clock));
  if (data) await seedData(services, data);
  await scenario?.configureFakes?.(services);
  // The launch benchmark subtracts the time spent generating a scenario.
  performance.mark('dev-scenario-end');
  return { services, stop: () => stopFunctions.forEach((stop) => stop()) };
}
