import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PlayerRecordKind =
  'ledger' | 'redemptions' | 'tickets' | 'devices' | 'referrals' | 'teams' | 'statusChanges';

export type ContentListName = `${'Game' | 'Task' | 'Drop' | 'Draw' | 'Arena' | 'Catalogue'}List`;

export type OperatorStackParams = {
  Console: undefined;
  AuditLog: undefined;
  PlayerSearch: undefined;
  PlayerDetail: { playerId: string };
  PlayerRecords: { playerId: string; displayName: string; kind: PlayerRecordKind };
  Content: { screen: ContentListName } | undefined;
  RedemptionQueue: undefined;
  RedemptionReview: { redemptionId: string };
  TicketQueue: undefined;
  TicketReview: { ticketId: string };
};

export type OperatorScreenProps<Name extends keyof OperatorStackParams> = NativeStackScreenProps<
  OperatorStackParams,
  Name
>;
