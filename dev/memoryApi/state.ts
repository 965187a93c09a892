import type { Clock } from '../../src/services/types';
import type {
  Currency,
  Home,
  LedgerItem,
  LedgerSource,
  PlayerDraw,
  XpGrant,
} from '../../src/store/api/generatedApi';

export interface MemoryState {
  clock: Clock;
  home: Home;
  ledger: LedgerItem[];
  draws: PlayerDraw[];
}

export function getTimestamp(clock: Clock, offsetSeconds = 0): string {
  return new Date(clock.getEpochMs() + offsetSeconds * 1000).toISOString();
}

export function postEntry(
  { clock, home: { user }, ledger }: MemoryState,
  amount: number,
  source: LedgerSource,
  currency: Currency = 'xp',
): XpGrant {
  const balanceField = currency === 'xp' ? 'xpBalance' : 'ticketBalance';
  user[balanceField] += amount;
  ledger.unshift({
    id: `entry-${ledger.length + 1}`,
    userId: user.id,
    currency,
    amount,
    balanceAfter: user[balanceField],
    source,
    refId: null,
    description: source,
    createdAt: getTimestamp(clock),
  });
  return {
    xpGranted: amount,
    balances: { xpBalance: user.xpBalance, ticketBalance: user.ticketBalance },
  };
}
