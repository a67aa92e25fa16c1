import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common/Icon';
import { useFeedBadge } from '../queries/feedNews';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { LeaderboardsScreen } from '../screens/boards/LeaderboardsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { FeedScreen } from '../screens/social/FeedScreen';
import { tick } from '../services/haptics';
import { usePalette } from '../theme/ThemeProvider';
import { TYPE } from '../theme/tokens';
import type { TabParams } from '../types/navigation';

const Tab = createBottomTabNavigator<TabParams>();
const ICONS = { Home: 'home', Leaderboards: 'podium', Feed: 'people', Profile: 'person' } as const;

export function TabNavigator() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const badge = useFeedBadge();
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: tick }}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`common.tabs.${name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${name}`),
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
            size={24}
            tone={focused ? 'text' : 'faint'}
          />
        ),
        tabBarActiveTintColor: palette.text,
        tabBarInactiveTintColor: palette.faint,
        tabBarBadgeStyle: { backgroundColor: palette.brand, color: palette.onBrand },
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...TYPE.caption, letterSpacing: -0.4 },
        tabBarStyle: { height: 60 + bottom, paddingTop: 3, backgroundColor: palette.page, elevation: 0 },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Leaderboards" component={LeaderboardsScreen} />
      <Tab.Screen name="Feed" component={FeedScreen} options={{ tabBarBadge: badge }} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
