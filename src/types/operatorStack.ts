import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type OperatorStackParams = {
  Console: undefined;
  RedemptionQueue: undefined;
  RedemptionReview: { redemptionId: string };
  TicketQueue: undefined;
  TicketReview: { ticketId: string };
};

export type OperatorScreenProps<Name extends keyof OperatorStackParams> = NativeStackScreenProps<
  OperatorStackParams,
  Name
>;
