import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ArenaScreen } from '../screens/Arena/ArenaScreen';
import { GamesScreen } from '../screens/Games/GamesScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { PrizesScreen } from '../screens/Prizes/PrizesScreen';
import { WalletScreen } from '../screens/Wallet/WalletScreen';
import type { PlayerTabParams } from '../types/playerStack';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<PlayerTabParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function PlayerTabs() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Games" component={GamesScreen} />
      <Tabs.Screen name="Prizes" component={PrizesScreen} />
      <Tabs.Screen name="Arena" component={ArenaScreen} />
      <Tabs.Screen name="Wallet" component={WalletScreen} />
    </Tabs.Navigator>
  );
}
