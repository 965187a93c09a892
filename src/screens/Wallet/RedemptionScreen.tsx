import { useState } from 'react';

import { Button } from '../../components/Button/Button';
import { LinkButton } from '../../components/Button/LinkButton';
import { RedemptionOutcome } from '../../components/Card/RedemptionOutcome';
import { RedemptionTimeline } from '../../components/Card/RedemptionTimeline';
import { QueryContent } from '../../components/Feedback/QueryContent';
import { RedemptionStateBadge } from '../../components/Feedback/RedemptionStateBadge';
import { SkeletonList } from '../../components/Feedback/SkeletonList';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { useGetRedemptionQuery } from '../../store/api/generatedApi';
import type { PlayerScreenProps } from '../../types/playerStack';
import { CancelRequestSheet } from './CancelRequestSheet';
import { RequestDetails } from './RequestDetails';
import { RewardBanner } from './RewardBanner';

export function RedemptionScreen({ navigation, route }: PlayerScreenProps<'Redemption'>) {
  const { redemptionId } = route.params;
  const query = useGetRedemptionQuery({ id: redemptionId });
  const state = query.currentData?.state;
  const [isCancelling, setIsCancelling] = useState(false);

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Your reward"
          trailing={state && <RedemptionStateBadge state={state} />}
        />
      }
      query={query}
      footer={
        <Button
          label="Get help with this reward"
          variant="outline"
          onPress={() => navigation.navigate('NewTicket', { redemptionId })}
        />
      }
    >
      <QueryContent query={query} skeleton={<SkeletonList heights={[170, 176, 86]} />}>
        {redemption => (
          <>
            <RewardBanner reward={redemption} />
            <RedemptionOutcome redemption={redemption} />
            <RedemptionTimeline redemption={redemption} />
            <RequestDetails redemption={redemption} />
            {state === 'pending' && (
              <LinkButton
                label="Cancel request"
                color="danger"
                onPress={() => setIsCancelling(true)}
              />
            )}
            {isCancelling && (
              <CancelRequestSheet redemption={redemption} onClose={() => setIsCancelling(false)} />
            )}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
