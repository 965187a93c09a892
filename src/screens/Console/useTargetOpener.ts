import { useOperatorNavigation } from '../../hooks/useNavigators';
import type { AuditTarget } from '../../store/api/generatedApi';

const CONTENT_LIST_NAMES = {
  game: 'GameList',
  task: 'TaskList',
  drop: 'DropList',
  draw: 'DrawList',
  arena: 'ArenaList',
  reward: 'CatalogueList',
} as const;

/** Returns a function that opens the screen of an audit entry's target, if it has one. */
export function useTargetOpener(target: AuditTarget | null): (() => void) | undefined {
  const navigation = useOperatorNavigation();
  if (target === null) {
    return undefined;
  }

  switch (target.kind) {
    case 'player':
      return () => navigation.navigate('PlayerDetail', { playerId: target.id });
    case 'redemption':
      return () => navigation.navigate('RedemptionReview', { redemptionId: target.id });
    case 'ticket':
      return () => navigation.navigate('TicketReview', { ticketId: target.id });
    case 'team':
      return undefined;
    default: {
      const screen = CONTENT_LIST_NAMES[target.kind];
      return () => navigation.navigate('Content', { screen });
    }
  }
}
