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

export function createErrorResponse(
  status: number,
  code: ErrorCode,
  details: Partial<ErrorBody> = {},
): Response {
  return Response.json({ code, message: code, ...details } satisfies ErrorBody, { status });
}

/** A response that never arrives. */
export function createPendingResponse(): Promise<never> {
  return new Promise(() => {});
}

export function delayResponse<Body>(body: Body, delayMs: number): Promise<Body> {
  return new Promise(resolve => setTimeout(() => resolve(body), delayMs));
}
