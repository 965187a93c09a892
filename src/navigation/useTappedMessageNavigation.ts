import {
  CommonActions,
  type NavigationAction,
  NavigationContainerRefContext,
  type Route,
  StackActions,
} from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { useAccount } from '../hooks/useHome';
import { useStoreDispatch, useStoreSelector } from '../hooks/useStore';
import type { PushMessage } from '../services/notificationCenter';
import type { Role } from '../store/api/generatedApi';
import { getKindEntry, type MessageKind } from '../store/notifications/messageKinds';
import { selectTappedMessage, setTappedMessage } from '../store/slices/notificationSlice';
import type { OperatorStackParams } from '../types/operatorStack';
import type { PlayerStackParams } from '../types/playerStack';

type RouteOf<Params> = {
  [Name in keyof Params]: { name: Name; params?: Params[Name] };
}[keyof Params];

type Destination =
  | (RouteOf<PlayerStackParams> & { isInConsole?: false })
  | (RouteOf<OperatorStackParams> & { isInConsole: true });

const INBOX: Destination = { name: 'Inbox' };

function getDestination(message: PushMessage, role: Role): Destination {
  const refId = message.refId ?? '';
  const destinations: Record<MessageKind, Destination> = {
    miningDone: { name: 'Mining' },
    streakAtRisk: { name: 'Tabs', params: { screen: 'Home' } },
    drawResult: { name: 'DrawResult', params: { drawId: refId } },
    redemptionChanged: { name: 'Redemption', params: { redemptionId: refId } },
    ticketReply: { name: 'TicketThread', params: { ticketId: refId } },
    referralBonus: { name: 'Refer' },
    weeklyReward: { name: 'Tabs', params: { screen: 'Arena' } },
    operatorRedemption: {
      name: 'RedemptionReview',
      params: { redemptionId: refId },
      isInConsole: true,
    },
    operatorTicket: { name: 'TicketReview', params: { ticketId: refId }, isInConsole: true },
  };
  const destination = getKindEntry(destinations, message) ?? INBOX;
  // A former operator's inbox still holds the console's notifications.
  return destination.isInConsole && role !== 'operator' ? INBOX : destination;
}

function buildAction(
  { name, params, isInConsole }: Destination,
  currentRoute: Route<string> | undefined,
): NavigationAction {
  // `navigate` would reuse the open screen, and with it the other record's draft or open sheet.
  if (currentRoute?.name === name && !shallowEqual(currentRoute.params, params)) {
    return StackActions.push(name, params);
  }
  return isInConsole
    ? CommonActions.navigate('Operator', { screen: name, params })
    : CommonActions.navigate(name, params, { pop: name === 'Tabs' });
}

export function useTappedMessageNavigation(): void {
  const navigation = useContext(NavigationContainerRefContext);
  const dispatch = useStoreDispatch();
  const { role } = useAccount();
  const tappedMessage = useStoreSelector(selectTappedMessage);

  useEffect(() => {
    if (navigation !== undefined && tappedMessage !== null) {
      const destination = getDestination(tappedMessage, role);
      dispatch(setTappedMessage(null));
      navigation.dispatch(buildAction(destination, navigation.getCurrentRoute()));
    }
  }, [dispatch, navigation, role, tappedMessage]);
}
