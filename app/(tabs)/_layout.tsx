import { Tabs } from 'expo-router/js-tabs';

import { TabBar, TABS } from '@/components/layout/TabBar';
import { useActivityNavigation } from '@/lib/hooks/useActivityNavigation';
import { useForegroundTimers } from '@/lib/hooks/useForegroundTimers';

export default function TabsLayout() {
  useActivityNavigation();
  useForegroundTimers();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
