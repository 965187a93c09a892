import { View } from 'react-native';

import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { Notice } from '../../components/Feedback/Notice';
import { QueryContent } from '../../components/Feedback/QueryContent';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { DetailRow } from '../../components/List/DetailRow';
import { useGetGameReceiptQuery } from '../../store/api/generatedApi';
import type { PlayerScreenProps } from '../../types/playerStack';
import { formatDateTime } from '../../utils/formatTimes';
import { ReceiptLines } from './ReceiptLines';
import { ReceiptSkeleton } from './ReceiptSkeleton';
import { ReceiptSummary } from './ReceiptSummary';

export function GameReceiptScreen({ navigation, route }: PlayerScreenProps<'GameReceipt'>) {
  const receiptQuery = useGetGameReceiptQuery({ id: route.params.gameSessionId });
  const openGames = () => navigation.popTo('Tabs', { screen: 'Games' });
  return (
    <ScrollScreen
      header={<ScreenHeader title="Game receipt" />}
      footer={<Button label="Go to games" variant="outline" onPress={openGames} />}
      query={receiptQuery}
    >
      <QueryContent query={receiptQuery} skeleton={<ReceiptSkeleton />}>
        {receipt => (
          <>
            <View className="py-3">
              <ReceiptSummary receipt={receipt} />
            </View>
            <Card className="px-4 py-2.5">
              <DetailRow label="Started" value={formatDateTime(receipt.startedAt)} />
              <ReceiptLines receipt={receipt} />
            </Card>
            <Notice message="XP comes from the time you play, rounded down. Your score never changes it." />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
