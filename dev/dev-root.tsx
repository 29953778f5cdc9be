import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppRoot } from '@/app-root';
import { ThemeProvider } from '@/ui/theme';
import { startDevEnvironment, takeScenarioFromUrl, type DevEnvironment } from './dev-environment';
import { DevPanel } from './panel/dev-panel';
import type { ScenarioName } from './scenarios/scenarios';

export function DevRoot(): ReactElement | null {
  const [environment, setEnvironment] = useState<DevEnvironment>();

  useEffect(() => {
    void startDevEnvironment(takeScenarioFromUrl()).then(setEnvironment);
  }, []);
  useEffect(() => environment?.stop, [environment]);

  function loadScenario(name: ScenarioName): void {
    // Unmounting the app first keeps its pending writes out of the new data.
    setEnvironment(undefined);
    setTimeout(() => void startDevEnvironment(name).then(setEnvironment));
  }

  if (!environment) return null;
  return (
    <View style={styles.root}>
      <AppRoot services={environment.services} />
      <ThemeProvider>
        <DevPanel services={environment.services} onLoadScenario={loadScenario} />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
