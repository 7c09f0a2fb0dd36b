import { Tabs } from 'expo-router/js-tabs';
import Calendar from 'lucide-react-native/icons/calendar';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Play from 'lucide-react-native/icons/play';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space, useContentLayout } from '../../ui';

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { name: 'index', title: 'Home', Icon: House },
  { name: 'schedule', title: 'Schedule', Icon: Calendar },
  { name: 'watch', title: 'Watch', Icon: Play },
  { name: 'fighters', title: 'Fighters', Icon: UserRound },
  { name: 'more', title: 'More', Icon: Menu },
];

export function TabLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  const { gutter } = useContentLayout('narrow');
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        // The bar has a fixed height, which a larger label would overflow.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 11, lineHeight: 15 },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: space.xs,
          paddingHorizontal: gutter - space.lg,
        },
      }}
    >
      {TABS.map(({ name, title, Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon
                aria-hidden
                size={22}
                color={focused ? colors.accentText : colors.textSecondary}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
