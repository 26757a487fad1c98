import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabRoutes = {
  Library: undefined;
  SetLists: undefined;
  Player: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  PushedPlayer: undefined;
  Sources: undefined;
  Licences: undefined;
};

export const useRootNavigation = () => useNavigation<NativeStackNavigationProp<RootRoutes>>();
