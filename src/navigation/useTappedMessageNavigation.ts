import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { useAccount } from '../hooks/useHome';
import { usePlayerNavigation } from '../hooks/useNavigators';
import { useStoreDispatch, useStoreSelector } from '../hooks/useStore';
import type { PushMessage } from '../services/notificationCenter';
import type { Role } from '../store/api/generatedApi';
import { getKindEntry, type MessageKind } from '../store/notifications/messageKinds';
import { selectTappedMessage, setTappedMessage } from '../store/slices/notificationSlice';
import type { PlayerStackParams } from '../types/playerStack';

function navigateToMessage(
  navigation: NativeStackNavigationProp<PlayerStackParams>,
  message: PushMessage,
  role: Role,
): void {
  const refId = message.refId ?? '';
  const openInbox = () => navigation.navigate('Inbox');
  // A former operator's inbox still holds the console's notifications.
  const openConsole = (params: PlayerStackParams['Operator']) =>
    role === 'operator' ? navigation.navigate('Operator', params) : openInbox();

  const screenOpeners: Record<MessageKind, () => void> = {
    miningDone: () => navigation.navigate('Mining'),
    streakAtRisk: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
    drawResult: () => navigation.navigate('DrawResult', { drawId: refId }),
    redemptionChanged: () => navigation.navigate('Redemption', { redemptionId: refId }),
    ticketReply: () => navigation.navigate('TicketThread', { ticketId: refId }),
    referralBonus: () => navigation.navigate('Refer'),
    weeklyReward: () => navigation.navigate('Tabs', { screen: 'Arena' }, { pop: true }),
    operatorRedemption: () =>
      openConsole({ screen: 'RedemptionReview', params: { redemptionId: refId } }),
    operatorTicket: () => openConsole({ screen: 'TicketReview', params: { ticketId: refId } }),
  };
  const openScreen = getKindEntry(screenOpeners, message) ?? openInbox;
  openScreen();
}

export function useTappedMessageNavigation(): void {
  const navigation = usePlayerNavigation();
  const dispatch = useStoreDispatch();
  const { role } = useAccount();
  const tappedMessage = useStoreSelector(selectTappedMessage);

  useEffect(() => {
    if (tappedMessage !== null) {
      dispatch(setTappedMessage(null));
      navigateToMessage(navigation, tappedMessage, role);
    }
  }, [dispatch, navigation, role, tappedMessage]);
}
