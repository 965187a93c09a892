import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ReportedName, TicketDetail } from '../../store/api/generatedApi';
import { formatDate } from '../../utils/formatTimes';
import { Card } from '../Card/Card';
import { LedgerRow } from '../List/LedgerRow';
import { RedemptionRow } from '../List/RedemptionRow';
import { ReportedNameRow } from '../Support/ReportedNameRow';
import { TICKET_CATEGORIES } from '../Support/ticketCategories';
import { Typography } from '../Text/Typography';

interface TicketOverviewProps {
  ticket: TicketDetail;
  /** Rows between the subject and the linked record. */
  children?: ReactNode;
  onOpenEntry?: (entryId: string) => void;
  onOpenRedemption(redemptionId: string): void;
  onOpenReportedUser?: (userId: string) => void;
  onOpenReportedTeam?: (team: ReportedName) => void;
}

export function TicketOverview({
  ticket,
  children,
  onOpenEntry,
  onOpenRedemption,
  onOpenReportedUser,
  onOpenReportedTeam,
}: TicketOverviewProps) {
  const { ledgerEntry, redemption, reportedUser, reportedTeam } = ticket;
  return (
    <Card className="px-4 py-1.5">
      <View className="gap-1 py-2">
        <Typography variant="heading">{ticket.subject}</Typography>
        <Typography variant="caption" color="contentMuted">
          {TICKET_CATEGORIES[ticket.category].label} · opened {formatDate(ticket.createdAt)}
        </Typography>
      </View>
      {children}
      {ledgerEntry && (
        <LedgerRow
          entry={ledgerEntry}
          onPress={onOpenEntry && (() => onOpenEntry(ledgerEntry.id))}
        />
      )}
      {redemption && (
        <RedemptionRow redemption={redemption} onPress={() => onOpenRedemption(redemption.id)} />
      )}
      {reportedUser && (
        <ReportedNameRow
          name={reportedUser.name}
          isTeam={false}
          onPress={onOpenReportedUser && (() => onOpenReportedUser(reportedUser.id))}
        />
      )}
      {reportedTeam && (
        <ReportedNameRow
          name={reportedTeam.name}
          isTeam
          onPress={onOpenReportedTeam && (() => onOpenReportedTeam(reportedTeam))}
        />
      )}
    </Card>
  );
}
