import { Tabs } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useUnsentCount } from '@/api/outbox';
import { renderScreenBoundary } from '../ui/ScreenBoundary';
import { FloatingTabBar } from './FloatingTabBar';

const TABS = [
  { name: 'index', title: 'Calls', icon: Siren },
  { name: 'units', title: 'Units', icon: CarFront },
  { name: 'search', title: 'Search', icon: Search },
  { name: 'settings', title: 'Settings', icon: Settings },
];

export function TabsLayout(): ReactNode {
  const unsentCount = useUnsentCount();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenBoundary}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      {TABS.map(({ name, title, icon: Icon }) => {
        const count = name === 'settings' ? unsentCount : 0;
        return (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
              tabBarBadge: count,
              tabBarAccessibilityLabel: count > 0 ? `${title}, ${count} unsent` : title,
            }}
          />
        );
      })}
    </Tabs>
  );
}
