import { View } from 'react-native';

import { useAccount } from '../../hooks/useHome';
import { BalanceChip } from '../Text/BalanceChip';
import { CompactText } from '../Text/CompactText';
import { Typography } from '../Text/Typography';

interface TabHeaderProps {
  title: string;
  /** For a screen that shows the XP balance itself. */
  isXpHidden?: boolean;
}

export function TabHeader({ title, isXpHidden = false }: TabHeaderProps) {
  const { xpBalance, ticketBalance } = useAccount();
  return (
    <CompactText isFullWidth>
      <View className="min-h-[66px] flex-row flex-wrap content-center items-center gap-1.5 px-gutter pb-3.5 pt-2">
        <Typography role="heading" variant="title" className="grow">
          {title}
        </Typography>
        <View className="flex-row gap-1.5">
          {!isXpHidden && <BalanceChip currency="xp" value={xpBalance} />}
          <BalanceChip currency="ticket" value={ticketBalance} />
        </View>
      </View>
    </CompactText>
  );
}
