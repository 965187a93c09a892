import type { ErrorBody, ErrorCode } from '../../src/store/api/generatedApi';

export interface MemoryRequest {
  /** The matched pattern, such as `POST /drops/:id/grab`. */
  route: string;
  id: string | undefined;
  query: URLSearchParams;
  headers: Headers;
  body: Record<string, unknown>;
}

/** Returns the body of a 200 response, or any Response. */
type RouteHandler = (request: MemoryRequest) => unknown;

export type RouteHandlers = Record<string, RouteHandler>;

export function createRefusal(status: number, code: ErrorCode): Response {
  return Response.json({ code, message: code } satisfies ErrorBody, { status });
}
