import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { FaultBarrier } from '../controls/FaultBarrier';
import { Icon, type IconName } from '../controls/Icon';
import { usePalette } from '../controls/palette';
import { FONTS } from '../controls/typeScale';
import { LibraryScreen } from './LibraryScreen';
import { LicencesScreen } from './LicencesScreen';
import { PlayerScreen } from './PlayerScreen';
import type { RootRoutes, TabRoutes } from './routes';
import { SetListsScreen } from './SetListsScreen';
import { SettingsScreen } from './SettingsScreen';
import { SourcesScreen } from './SourcesScreen';

const Root = createNativeStackNavigator<RootRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const tab = (title: string, icon: IconName) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }: { focused: boolean }) => (
    <Icon name={icon} size={24} tone={focused ? 'accent' : 'muted'} />
  ),
});

const guarded = ({ children }: { children: ReactNode }) => (
  <FaultBarrier name="This screen">{children}</FaultBarrier>
);

function Tabs() {
  const palette = usePalette();
  return (
    <Tab.Navigator
      screenLayout={guarded}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelStyle: { fontFamily: FONTS.regular, fontSize: 12 },
      }}
    >
      <Tab.Screen
        name="Library"
        component={LibraryScreen}
        options={tab('Library', 'music-box-multiple')}
      />
      <Tab.Screen
        name="SetLists"
        component={SetListsScreen}
        options={tab('Set Lists', 'playlist-music')}
      />
      <Tab.Screen
        name="Player"
        component={PlayerScreen}
        options={tab('Player', 'play-circle-outline')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab('Settings', 'cog-outline')}
      />
    </Tab.Navigator>
  );
}

export function Navigator() {
  return (
    <Root.Navigator screenLayout={guarded} screenOptions={{ headerShown: false }}>
      <Root.Screen name="Tabs" component={Tabs} />
      {/* A swipe along the seek bar or a mixer slider must not close the Player. */}
      <Root.Screen
        name="PushedPlayer"
        component={PlayerScreen}
        options={{ gestureEnabled: false }}
      />
      <Root.Screen name="Sources" component={SourcesScreen} />
      <Root.Screen name="Licences" component={LicencesScreen} />
    </Root.Navigator>
  );
}
