import { Tabs } from 'expo-router/js-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PawPrint from 'lucide-react-native/icons/paw-print';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { DeferredTab } from '@/ui/navigation/deferred-tab';
import { FloatingTabBar, type TabDefinition } from '@/ui/navigation/floating-tab-bar';

const TABS: TabDefinition[] = [
  { routeName: 'index', label: 'Home', icon: PawPrint },
  { routeName: 'tasks', label: 'Tasks', icon: ListChecks },
  { routeName: 'journal', label: 'Journal', icon: NotebookPen },
  { routeName: 'insights', label: 'Insights', icon: ChartNoAxesColumn },
  { routeName: 'you', label: 'You', icon: UserRound },
];

/** Home is not deferred, because launch goes from the splash screen straight to its content. */
function renderTab(routeName: string, screen: ReactElement): ReactElement {
  const tab = TABS.find((candidate) => candidate.routeName === routeName);
  if (!tab || routeName === 'index') return screen;
  return <DeferredTab title={tab.label}>{screen}</DeferredTab>;
}

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={({ route, children }) => renderTab(route.name, children)}
      tabBar={({ state, navigation }) => (
        <FloatingTabBar state={state} navigation={navigation} tabs={TABS} />
      )}
    />
  );
}
