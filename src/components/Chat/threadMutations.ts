import type { RequestError } from '../../store/api/failures';
import type {
  CloseTicketApiArg,
  ReplyToTicketApiArg,
  ThreadMessage,
  TicketDetail,
} from '../../store/api/generatedApi';
import type { RequestState } from '../../store/api/queryState';

/** The part of a mutation hook's result that the thread uses. */
type Mutation<Argument, Data> = readonly [
  sendRequest: (argument: Argument) => Promise<{ data?: Data; error?: RequestError }>,
  request: RequestState & { reset(): void },
];

export type ReplyMutation = Mutation<ReplyToTicketApiArg, ThreadMessage>;
export type StateMutation = Mutation<CloseTicketApiArg, TicketDetail>;
