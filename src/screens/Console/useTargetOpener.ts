import { useOperatorNavigation } from '../../hooks/useNavigators';
import type { AuditTarget } from '../../store/api/generatedApi';

/** Returns a function that opens the screen of an audit entry's target, if it has one. */
export function useTargetOpener(target: AuditTarget | null): (() => void) | undefined {
  const navigation = useOperatorNavigation();

  switch (target?.kind) {
    case 'player':
      return () => navigation.navigate('PlayerDetail', { playerId: target.id });
    case 'redemption':
      return () => navigation.navigate('RedemptionReview', { redemptionId: target.id });
    case 'ticket':
      return () => navigation.navigate('TicketReview', { ticketId: target.id });
    default:
      return undefined;
  }
}
