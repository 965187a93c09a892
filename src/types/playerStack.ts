import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { OperatorStackParams } from './operatorStack';

export type PlayerTabParams = {
  Home: undefined;
  Games: undefined;
  Prizes: { section?: 'drops' | 'draws' | 'winners' } | undefined;
  Arena: undefined;
  Wallet: { section?: 'rewards' | 'activity' | 'requests' } | undefined;
};

export type PlayerStackParams = {
  Tabs: NavigatorScreenParams<PlayerTabParams>;
  Mining: undefined;
  Tasks: undefined;
  Refer: undefined;
  GamePlayer: { gameId: string };
  GameReceipt: { gameSessionId: string };
  DrawResult: { drawId: string };
  OfficialRules: undefined;
  Teams: { arenaId: string };
  Leaderboard: { weekStart?: string } | undefined;
  LedgerEntry: { entryId: string };
  Redemption: { redemptionId: string };
  Inbox: undefined;
  NotificationSettings: undefined;
  Profile: undefined;
  EditProfile: undefined;
  EarningGuide: undefined;
  Legal: { documentName: 'terms' | 'privacy' };
  DeleteAccount: undefined;
  SupportTickets: undefined;
  NewTicket: { ledgerEntryId?: string; redemptionId?: string; isAppeal?: boolean } | undefined;
  TicketThread: { ticketId: string };
  ReportName: { name: string; userId?: string; teamId?: string };
  Operator: NavigatorScreenParams<OperatorStackParams>;
};

export type PlayerScreenProps<Name extends keyof PlayerStackParams> = NativeStackScreenProps<
  PlayerStackParams,
  Name
>;

export type TabScreenProps<Name extends keyof PlayerTabParams> = BottomTabScreenProps<
  PlayerTabParams,
  Name
>;
