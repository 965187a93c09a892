import { RedemptionOutcome } from '../../components/Card/RedemptionOutcome';
import { RedemptionTimeline } from '../../components/Card/RedemptionTimeline';
import { QueryContent } from '../../components/Feedback/QueryContent';
import { SkeletonList } from '../../components/Feedback/SkeletonList';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { SectionHeader } from '../../components/Layout/SectionHeader';
import { useGetRedemptionReviewQuery } from '../../store/api/generatedApi';
import type { OperatorScreenProps } from '../../types/operatorStack';
import { RequestCard } from './RequestCard';
import { RequesterCard } from './RequesterCard';
import { ReviewFooter } from './ReviewFooter';
import { useActionSheet } from './useActionSheet';
import { XpBySourceCard } from './XpBySourceCard';

export function RedemptionReviewScreen({ route }: OperatorScreenProps<'RedemptionReview'>) {
  const query = useGetRedemptionReviewQuery({ id: route.params.redemptionId });
  const { openSheet, sheet } = useActionSheet();
  return (
    <ScrollScreen
      header={<ScreenHeader title="Review request" />}
      query={query}
      footer={
        query.currentData && <ReviewFooter review={query.currentData} onOpenSheet={openSheet} />
      }
    >
      <QueryContent query={query} skeleton={<SkeletonList heights={[120, 140, 180]} />}>
        {review => (
          <>
            <RequestCard review={review} />
            <RedemptionOutcome redemption={review} />
            <RequesterCard review={review} />
            <SectionHeader title="XP by source" />
            <XpBySourceCard xpBySource={review.xpBySource} />
            <SectionHeader title="Timeline" />
            <RedemptionTimeline redemption={review} />
          </>
        )}
      </QueryContent>
      {sheet}
    </ScrollScreen>
  );
}
