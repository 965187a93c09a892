import { skipToken } from '@reduxjs/toolkit/query';
import Paperclip from 'lucide-react-native/icons/paperclip';

import { Card } from '../../components/Card/Card';
import { FieldFrame } from '../../components/Input/FieldFrame';
import { LedgerRow } from '../../components/List/LedgerRow';
import { ListRow } from '../../components/List/ListRow';
import { RedemptionRow } from '../../components/List/RedemptionRow';
import { IconTile } from '../../components/Media/IconTile';
import { useGetLedgerEntryQuery, useGetRedemptionQuery } from '../../store/api/generatedApi';

interface AttachedRecordProps {
  ledgerEntryId: string | undefined;
  redemptionId: string | undefined;
}

/** The ticket needs only the record's id, so it can be sent before the record has loaded. */
export function AttachedRecord({ ledgerEntryId, redemptionId }: AttachedRecordProps) {
  const { currentData: entry } = useGetLedgerEntryQuery(
    ledgerEntryId ? { id: ledgerEntryId } : skipToken,
  );
  const { currentData: redemption } = useGetRedemptionQuery(
    redemptionId ? { id: redemptionId } : skipToken,
  );
  if (!ledgerEntryId && !redemptionId) {
    return null;
  }
  return (
    <FieldFrame label="Sent with your ticket">
      <Card className="px-3.5 py-1">
        {entry && <LedgerRow entry={entry} />}
        {redemption && <RedemptionRow redemption={redemption} />}
        {!entry && !redemption && (
          <ListRow
            title={redemptionId ? 'Your reward request' : 'Your activity entry'}
            leading={<IconTile icon={Paperclip} />}
          />
        )}
      </Card>
    </FieldFrame>
  );
}
