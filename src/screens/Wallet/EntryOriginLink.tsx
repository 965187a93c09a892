import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { Card } from '../../components/Card/Card';
import { ListRow } from '../../components/List/ListRow';
import { IconTile } from '../../components/Media/IconTile';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import type { LedgerItem } from '../../store/api/generatedApi';

interface EntryOriginLinkProps {
  entry: LedgerItem;
}

/** Opens the game session, draw or redemption that caused a ledger entry. */
export function EntryOriginLink({ entry }: EntryOriginLinkProps) {
  const link = useOriginLink(entry);
  return (
    link && (
      <Card className="px-4 py-1">
        <ListRow leading={<IconTile icon={ReceiptText} />} {...link} />
      </Card>
    )
  );
}

function useOriginLink({ source, currency, refId }: LedgerItem) {
  const navigation = usePlayerNavigation();
  if (refId === null) {
    return null;
  }
  if (source === 'game') {
    return {
      title: 'See how it was counted',
      onPress: () => navigation.navigate('GameReceipt', { gameSessionId: refId }),
    };
  }
  if (source === 'draw' || (source === 'refund' && currency === 'ticket')) {
    return {
      title: 'See the draw',
      onPress: () => navigation.navigate('DrawResult', { drawId: refId }),
    };
  }
  if (source === 'redemption' || source === 'refund') {
    return {
      title: 'See the request',
      onPress: () => navigation.navigate('Redemption', { redemptionId: refId }),
    };
  }
  return null;
}
