import { Tabs } from 'expo-router/js-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PawPrint from 'lucide-react-native/icons/paw-print';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { FloatingTabBar, type TabDefinition } from '@/ui/navigation/floating-tab-bar';

const TABS: TabDefinition[] = [
  { routeName: 'index', label: 'Home', icon: PawPrint },
  { routeName: 'tasks', label: 'Tasks', icon: ListChecks },
  { routeName: 'journal', label: 'Journal', icon: NotebookPen },
  { routeName: 'insights', label: 'Insights', icon: ChartNoAxesColumn },
  { routeName: 'you', label: 'You', icon: UserRound },
];

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={({ state, navigation }) => (
        <FloatingTabBar state={state} navigation={navigation} tabs={TABS} />
      )}
    />
  );
}
