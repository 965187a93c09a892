import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';

import { SubmitButton } from '../../components/Button/SubmitButton';
import { Card } from '../../components/Card/Card';
import { QueryContent } from '../../components/Feedback/QueryContent';
import { SkeletonCard } from '../../components/Feedback/SkeletonCard';
import { TextField } from '../../components/Input/TextField';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { Artwork } from '../../components/Media/Artwork';
import { Typography } from '../../components/Text/Typography';
import { useAccount } from '../../hooks/useHome';
import { useStoreDispatch } from '../../hooks/useStore';
import { removeDeletedAccount } from '../../store/accountDeletion';
import { useDeleteAccountMutation, useGetServiceInfoQuery } from '../../store/api/generatedApi';
import { formatAmount, formatXp } from '../../utils/formatNumbers';
import { DeletionConsequences } from './DeletionConsequences';

export function DeleteAccountScreen() {
  const dispatch = useStoreDispatch();
  const { id: userId, xpBalance, ticketBalance } = useAccount();
  const serviceInfoQuery = useGetServiceInfoQuery();
  const [confirmation, setConfirmation] = useState('');
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();

  async function confirmDeletion(): Promise<void> {
    const result = await deleteAccount({ deletionRequest: { confirmation: 'DELETE' } });
    if (!result.error) {
      dispatch(removeDeletedAccount(userId, result.data));
    }
  }

  const footer = (
    <View className="gap-3">
      <TextField
        label="Type DELETE to confirm"
        icon={TriangleAlert}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <SubmitButton
        label="Delete for good"
        variant="danger"
        isBusy={isLoading}
        isDisabled={confirmation.trim() !== 'DELETE'}
        error={error}
        onPress={confirmDeletion}
      />
    </View>
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title="Delete my account" />}
      footer={footer}
      query={serviceInfoQuery}
    >
      <Card tone="danger" className="items-center gap-1 p-4">
        <View className="mb-1 flex-row items-center gap-2">
          <Artwork name="xp" size={40} />
          <Artwork name="ticket" size={48} />
        </View>
        <Typography color="contentMuted" className="text-center">
          This can't be undone. You'll lose
        </Typography>
        <Typography variant="subtitle" className="text-center">
          {formatXp(xpBalance)} and {formatAmount(ticketBalance, 'ticket')}
        </Typography>
      </Card>
      <QueryContent query={serviceInfoQuery} skeleton={<SkeletonCard height={304} />}>
        {info => <DeletionConsequences erasureDelayDays={info.erasureDelayDays} />}
      </QueryContent>
    </ScrollScreen>
  );
}
