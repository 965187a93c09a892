import { EmptyState } from '../../components/Feedback/EmptyState';
import { ScreenFrame } from '../../components/Layout/ScreenFrame';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { SectionHeader } from '../../components/Layout/SectionHeader';
import { PagedList } from '../../components/List/PagedList';
import { FriendCard } from './FriendCard';
import { InviteCard } from './InviteCard';
import { OwnBonusCard } from './OwnBonusCard';
import { ReferralSteps } from './ReferralSteps';
import { ReferralTotals } from './ReferralTotals';
import { ShareButton } from './ShareButton';
import { useReferrals } from './useReferrals';

export function ReferScreen() {
  const { summary, query } = useReferrals();
  const listHeader = (
    <>
      <InviteCard />
      {summary && (
        <>
          <OwnBonusCard progressXp={summary.ownProgressXp} />
          <ReferralTotals summary={summary} />
          <SectionHeader title="How it works" />
          <ReferralSteps />
          <SectionHeader title="Your friends" />
        </>
      )}
    </>
  );

  return (
    <ScreenFrame
      header={<ScreenHeader title="Invite friends" />}
      footer={<ShareButton />}
      query={query}
    >
      <PagedList
        query={query}
        header={listHeader}
        renderItem={friend => <FriendCard friend={friend} />}
        emptyState={
          <EmptyState
            artwork="gift"
            title="Invite your first friend"
            message="Everyone who signs up with your code appears here, with their progress."
          />
        }
      />
    </ScreenFrame>
  );
}
