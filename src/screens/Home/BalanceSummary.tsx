import { View } from 'react-native';

import { Decoration } from '../../components/Layout/Decoration';
import { Artwork } from '../../components/Media/Artwork';
import { AnimatedNumber } from '../../components/Text/AnimatedNumber';
import { BalanceChip } from '../../components/Text/BalanceChip';
import { Typography } from '../../components/Text/Typography';
import { useAccount } from '../../hooks/useHome';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { formatXp } from '../../utils/formatNumbers';

export function BalanceSummary() {
  const { xpBalance, ticketBalance } = useAccount();
  const isNarrow = useIsNarrowWindow();
  const ticketSuffix = ticketBalance === 1 ? ' ticket' : ' tickets';
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View
        accessible
        aria-label={`Balance: ${formatXp(xpBalance)}`}
        className="flex-row items-center gap-2"
      >
        <Decoration>
          <Artwork name="xp" size={38} />
        </Decoration>
        <AnimatedNumber variant="display" value={xpBalance} />
        <Typography variant="figure" color="xp" className="mt-3">
          XP
        </Typography>
      </View>
      <BalanceChip
        currency="ticket"
        value={ticketBalance}
        suffix={isNarrow ? undefined : ticketSuffix}
      />
    </View>
  );
}
