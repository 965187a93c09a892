import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { Decoration } from '../../components/Layout/Decoration';
import { IconTile } from '../../components/Media/IconTile';
import { Typography } from '../../components/Text/Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getFailureMessage } from '../../store/api/failureMessages';
import type { ApiFailure, FailureCode } from '../../store/api/failures';
import { useGetServiceInfoQuery } from '../../store/api/generatedApi';
import { formatDate } from '../../utils/formatTimes';

const FAILURE_ICONS: Partial<Record<FailureCode, LucideIcon>> = {
  account_pending_deletion: CalendarClock,
  device_limit_reached: Smartphone,
};

interface SessionFailureNoticeProps {
  failure: ApiFailure;
}

/** Says why a sign-in ended or could not start, and where to ask for help. */
export function SessionFailureNotice({ failure }: SessionFailureNoticeProps) {
  const supportEmail = useGetServiceInfoQuery().data?.supportEmail;
  const message = getFailureMessage(failure);
  useAnnouncement(message);
  return (
    <Card tone="reward" className="flex-row gap-3 p-3.5">
      <Decoration>
        <IconTile icon={FAILURE_ICONS[failure.code] ?? LogOut} color="xp" />
      </Decoration>
      <View className="flex-1 justify-center gap-1">
        <Typography role="alert" variant="smallStrong">
          {message}
        </Typography>
        {failure.erasesAt && (
          <Typography variant="caption" color="contentMuted">
            Its personal data will be erased on {formatDate(failure.erasesAt)}.
          </Typography>
        )}
        {supportEmail !== undefined && (
          <Typography selectable variant="caption" color="contentMuted">
            Need help? Write to {supportEmail}
          </Typography>
        )}
      </View>
    </Card>
  );
}
