import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAccount } from '../hooks/useHome';
import { LeaderboardScreen } from '../screens/Arena/LeaderboardScreen';
import { TeamsScreen } from '../screens/Arena/TeamsScreen';
import { GamePlayerScreen } from '../screens/Games/GamePlayerScreen';
import { GameReceiptScreen } from '../screens/Games/GameReceiptScreen';
import { LegalScreen } from '../screens/Legal/LegalScreen';
import { MiningScreen } from '../screens/Mining/MiningScreen';
import { InboxScreen } from '../screens/Notifications/InboxScreen';
import { NotificationSettingsScreen } from '../screens/Notifications/NotificationSettingsScreen';
import { DrawResultScreen } from '../screens/Prizes/DrawResultScreen';
import { OfficialRulesScreen } from '../screens/Prizes/OfficialRulesScreen';
import { DeleteAccountScreen } from '../screens/Profile/DeleteAccountScreen';
import { EarningGuideScreen } from '../screens/Profile/EarningGuideScreen';
import { EditProfileScreen } from '../screens/Profile/EditProfileScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { ReferScreen } from '../screens/Refer/ReferScreen';
import { NewTicketScreen } from '../screens/Support/NewTicketScreen';
import { ReportNameScreen } from '../screens/Support/ReportNameScreen';
import { SupportTicketsScreen } from '../screens/Support/SupportTicketsScreen';
import { TicketThreadScreen } from '../screens/Support/TicketThreadScreen';
import { TasksScreen } from '../screens/Tasks/TasksScreen';
import { LedgerEntryScreen } from '../screens/Wallet/LedgerEntryScreen';
import { RedemptionScreen } from '../screens/Wallet/RedemptionScreen';
import type { PlayerStackParams } from '../types/playerStack';
import { LazyOperatorNavigator } from './LazyOperatorNavigator';
import { PlayerTabs } from './PlayerTabs';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<PlayerStackParams>();

export function PlayerNavigator() {
  const { role } = useAccount();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={PlayerTabs} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="DrawResult" component={DrawResultScreen} />
      <Stack.Screen name="OfficialRules" component={OfficialRulesScreen} />
      <Stack.Screen name="Mining" component={MiningScreen} />
      <Stack.Screen name="Tasks" component={TasksScreen} />
      <Stack.Screen name="Refer" component={ReferScreen} />
      {/* A swipe is a move in the game, so it must not go back. */}
      <Stack.Screen
        name="GamePlayer"
        component={GamePlayerScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="GameReceipt" component={GameReceiptScreen} />
      <Stack.Screen name="LedgerEntry" component={LedgerEntryScreen} />
      <Stack.Screen name="Redemption" component={RedemptionScreen} />
      <Stack.Screen name="Teams" component={TeamsScreen} />
      <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="EarningGuide" component={EarningGuideScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="SupportTickets" component={SupportTicketsScreen} />
      <Stack.Screen name="NewTicket" component={NewTicketScreen} />
      <Stack.Screen name="TicketThread" component={TicketThreadScreen} />
      <Stack.Screen name="ReportName" component={ReportNameScreen} />
      {role === 'operator' && <Stack.Screen name="Operator" component={LazyOperatorNavigator} />}
    </Stack.Navigator>
  );
}
