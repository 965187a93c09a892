import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import House from 'lucide-react-native/icons/house';
import Swords from 'lucide-react-native/icons/swords';
import Wallet from 'lucide-react-native/icons/wallet';
import { Pressable, View } from 'react-native';

import { Typography } from '../components/Text/Typography';
import { palette } from '../theme/tokens';
import type { PlayerTabParams } from '../types/playerStack';
import { describeTab } from '../utils/describeTab';

const TAB_ICONS: Record<keyof PlayerTabParams, LucideIcon> = {
  Home: House,
  Games: Gamepad2,
  Prizes: Gift,
  Arena: Swords,
  Wallet,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-outline bg-canvas px-2"
      style={{ paddingBottom: Math.max(insets.bottom - 6, 6) }}
    >
      {state.routes.map(({ key, name }, index) => {
        const Icon = TAB_ICONS[name as keyof PlayerTabParams];
        const isSelected = index === state.index;
        const color = isSelected ? 'content' : 'contentMuted';
        return (
          <Pressable
            key={key}
            role="tab"
            aria-selected={isSelected}
            aria-valuetext={describeTab(index, state.routes.length)}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-0.5 pt-2 active:opacity-70"
          >
            <View
              className={`h-8 w-14 items-center justify-center rounded-full ${isSelected ? 'bg-brand' : 'bg-canvas'}`}
            >
              <Icon size={21} color={palette[color]} />
            </View>
            <Typography variant="micro" color={color}>
              {name}
            </Typography>
          </Pressable>
        );
      })}
    </View>
  );
}
