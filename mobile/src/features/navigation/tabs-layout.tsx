import { useLingui } from '@lingui/react/macro';
import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Calendar from 'lucide-react-native/icons/calendar';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pill from 'lucide-react-native/icons/pill';
import Sun from 'lucide-react-native/icons/sun';

import { TabBar } from './tab-bar';

export function TabsLayout() {
  const { t } = useLingui();

  return (
    <Tabs
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="today" options={tab(t`Today`, Sun)} />
      <Tabs.Screen name="medications" options={tab(t`Medications`, Pill)} />
      <Tabs.Screen name="appointments" options={tab(t`Appointments`, Calendar)} />
      <Tabs.Screen name="readings" options={tab(t`Readings`, Activity)} />
      <Tabs.Screen name="more" options={tab(t`More`, Ellipsis)} />
    </Tabs>
  );
}

function tab(title: string, Glyph: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => <Glyph aria-hidden color={color} size={size} />,
  };
}
