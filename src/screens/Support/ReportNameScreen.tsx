import { useState } from 'react';

import { SubmitButton } from '../../components/Button/SubmitButton';
import { Card } from '../../components/Card/Card';
import { FieldFrame } from '../../components/Input/FieldFrame';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { ReportedNameRow } from '../../components/Support/ReportedNameRow';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import { useToasts } from '../../hooks/useToasts';
import { type ReportReason, useReportNameMutation } from '../../store/api/generatedApi';
import type { PlayerScreenProps } from '../../types/playerStack';
import { ReportReasonList } from './ReportReasonList';

export function ReportNameScreen({ navigation, route }: PlayerScreenProps<'ReportName'>) {
  const { name, userId, teamId } = route.params;
  const { announceSuccess } = useToasts();
  const [reportName, { isLoading, error }] = useReportNameMutation();
  const sendIdempotently = useIdempotentRequest(`reportName:${userId ?? teamId}`);
  const [reason, setReason] = useState<ReportReason | null>(null);

  async function submitReport(): Promise<void> {
    if (reason === null) {
      return;
    }
    const nameReportRequest = { reason, userId, teamId };
    const result = await sendIdempotently(header => reportName({ ...header, nameReportRequest }));
    if (!result.error) {
      announceSuccess('Report sent. Thank you.');
      navigation.replace('TicketThread', { ticketId: result.data.id });
    }
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title="Report a name" />}
      footer={
        <SubmitButton
          label="Send report"
          isBusy={isLoading}
          error={error}
          lockReason={reason === null ? 'Choose a reason first.' : null}
          onPress={submitReport}
        />
      }
    >
      <Card className="px-3.5 py-1">
        <ReportedNameRow name={name} isTeam={teamId !== undefined} />
      </Card>
      <FieldFrame
        label="What's wrong with it?"
        hint="Only Playlode support sees who sent a report."
      >
        <ReportReasonList value={reason} onChange={setReason} />
      </FieldFrame>
    </ScrollScreen>
  );
}
