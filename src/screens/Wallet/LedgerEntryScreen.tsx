import { Button } from '../../components/Button/Button';
import { QueryContent } from '../../components/Feedback/QueryContent';
import { SkeletonList } from '../../components/Feedback/SkeletonList';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { useGetLedgerEntryQuery } from '../../store/api/generatedApi';
import type { PlayerScreenProps } from '../../types/playerStack';
import { EntryOriginLink } from './EntryOriginLink';
import { LedgerReceipt } from './LedgerReceipt';

export function LedgerEntryScreen({ navigation, route }: PlayerScreenProps<'LedgerEntry'>) {
  const { entryId } = route.params;
  const query = useGetLedgerEntryQuery({ id: entryId });
  return (
    <ScrollScreen
      header={<ScreenHeader title="Receipt" />}
      query={query}
      footer={
        <Button
          label="Get help"
          variant="outline"
          onPress={() => navigation.navigate('NewTicket', { ledgerEntryId: entryId })}
        />
      }
    >
      <QueryContent query={query} skeleton={<SkeletonList heights={[200, 150, 120]} />}>
        {entry => (
          <>
            <LedgerReceipt entry={entry} />
            <EntryOriginLink entry={entry} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
