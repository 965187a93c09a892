import Share2 from 'lucide-react-native/icons/share-2';

import { LinkButton } from '../../components/Button/LinkButton';
import { SubmitButton } from '../../components/Button/SubmitButton';
import { Notice } from '../../components/Feedback/Notice';
import { useActionLock } from '../../hooks/useActionLock';
import { useHome } from '../../hooks/useHome';
import { useStoreDispatch } from '../../hooks/useStore';
import { useToasts } from '../../hooks/useToasts';
import { useServices } from '../../services/ServicesContext';
import { type ReferralTerms, useReportShareMutation } from '../../store/api/generatedApi';
import { enqueueToast } from '../../store/slices/toastSlice';
import { formatXp } from '../../utils/formatNumbers';

function buildInvitation(referralCode: string, { bonusXp, thresholdXp }: ReferralTerms): string {
  return `Join me on Playlode! Sign up with my code ${referralCode}, and we both get ${formatXp(bonusXp)} once you've earned ${formatXp(thresholdXp)}.`;
}

export function ShareButton() {
  const { shareSheet } = useServices();
  const { user, referralTerms } = useHome();
  const dispatch = useStoreDispatch();
  const lockReason = useActionLock();
  const [sendReport, reportRequest] = useReportShareMutation();
  const { announceSuccess } = useToasts();

  async function reportShare(): Promise<void> {
    const { error } = await sendReport();
    if (!error) {
      announceSuccess('Thanks for sharing');
    }
  }

  async function shareCode(): Promise<void> {
    try {
      const isShared = await shareSheet.shareText(
        buildInvitation(user.referralCode, referralTerms),
      );
      if (isShared) {
        await reportShare();
      }
    } catch {
      dispatch(enqueueToast({ tone: 'error', message: "Sharing didn't work. Try again." }));
    }
  }

  return (
    <>
      {reportRequest.isError && lockReason === null && (
        <Notice
          tone="danger"
          message="We couldn't count that share toward your tasks."
          action={<LinkButton label="Try again" onPress={reportShare} />}
        />
      )}
      <SubmitButton
        label="Share my code"
        icon={Share2}
        isBusy={reportRequest.isLoading}
        lockReason={lockReason}
        onPress={shareCode}
      />
    </>
  );
}
