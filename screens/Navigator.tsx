import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { FaultBarrier } from '../controls/FaultBarrier';
import { Icon, type IconName } from '../controls/Icon';
import { usePalette } from '../controls/palette';
import { FONTS } from '../controls/typeScale';
import type { RootRoutes, TabRoutes } from './routes';
import { SettingsScreen } from './SettingsScreen';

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
    </Root.Navigator>
  );
}
