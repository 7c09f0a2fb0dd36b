import { clamp } from 'es-toolkit/math/clamp';
import { Tabs } from 'expo-router/js-tabs';
import Calendar from 'lucide-react-native/icons/calendar';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Play from 'lucide-react-native/icons/play';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space, useContentLayout, useFontScale } from '../../ui';

const BAR_HEIGHT_WITHOUT_LABEL = 45;
const LABEL_FONT_SIZE = 11;

/** "Schedule" in a wide system font. */
const LONGEST_LABEL_WIDTH_EM = 4.7;

/** Set by the navigation library, on each side of a tab. */
const TAB_PADDING = 5;

const TABS = [
  { name: 'index', title: 'Home', Icon: House },
  { name: 'schedule', title: 'Schedule', Icon: Calendar },
  { name: 'watch', title: 'Watch', Icon: Play },
  { name: 'fighters', title: 'Fighters', Icon: UserRound },
  { name: 'more', title: 'More', Icon: Menu },
];

export function TabLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  const { gutter, contentWidth } = useContentLayout('narrow');
  const fontSize = useLabelFontSize((contentWidth + 2 * space.lg) / TABS.length);
  const lineHeight = fontSize + space.xs;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        // The library's scaling has no upper limit, and would truncate the labels.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize, lineHeight },
        tabBarStyle: {
          height: BAR_HEIGHT_WITHOUT_LABEL + lineHeight + insets.bottom,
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

/** iOS keeps tab labels at one size, and enlarges a tab in its Large Content Viewer on a long press. */
function useLabelFontSize(tabWidth: number): number {
  const fontScale = useFontScale();
  if (Platform.OS === 'ios') return LABEL_FONT_SIZE;
  const fittingSize = (tabWidth - 2 * TAB_PADDING) / LONGEST_LABEL_WIDTH_EM;
  return Math.floor(clamp(fittingSize, LABEL_FONT_SIZE, LABEL_FONT_SIZE * fontScale));
}
