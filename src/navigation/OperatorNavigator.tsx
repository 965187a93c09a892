import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AuditLogScreen } from '../screens/Console/AuditLogScreen';
import { ConsoleScreen } from '../screens/Console/ConsoleScreen';
import { PlayerDetailScreen } from '../screens/Players/PlayerDetailScreen';
import { PlayerRecordsScreen } from '../screens/Players/PlayerRecordsScreen';
import { PlayerSearchScreen } from '../screens/Players/PlayerSearchScreen';
import { RedemptionQueueScreen } from '../screens/RedemptionQueue/RedemptionQueueScreen';
import { RedemptionReviewScreen } from '../screens/RedemptionQueue/RedemptionReviewScreen';
import { TicketQueueScreen } from '../screens/TicketQueue/TicketQueueScreen';
import { TicketReviewScreen } from '../screens/TicketQueue/TicketReviewScreen';
import type { OperatorStackParams } from '../types/operatorStack';
import { ContentNavigator } from './ContentNavigator';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<OperatorStackParams>();

export function OperatorNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Console" component={ConsoleScreen} />
      <Stack.Screen name="AuditLog" component={AuditLogScreen} />
      <Stack.Screen name="PlayerSearch" component={PlayerSearchScreen} />
      <Stack.Screen name="PlayerDetail" component={PlayerDetailScreen} />
      <Stack.Screen name="PlayerRecords" component={PlayerRecordsScreen} />
      <Stack.Screen name="Content" component={ContentNavigator} />
      <Stack.Screen name="RedemptionQueue" component={RedemptionQueueScreen} />
      <Stack.Screen name="RedemptionReview" component={RedemptionReviewScreen} />
      <Stack.Screen name="TicketQueue" component={TicketQueueScreen} />
      <Stack.Screen name="TicketReview" component={TicketReviewScreen} />
    </Stack.Navigator>
  );
}
