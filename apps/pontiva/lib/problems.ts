import type { ProblemDetails } from '@pontiva/queries/models';
import { AxiosError, isAxiosError, type AxiosResponse } from 'axios';

/** A reply with a success status that can't be used. Its message is for people. */
export class UnusableReply extends AxiosError {
  constructor(message: string, reply: AxiosResponse) {
    super(message, AxiosError.ERR_BAD_RESPONSE, reply.config, reply.request, reply);
  }
}

/** What the server said when it refused, or nothing if it was not the server that answered. */
export function problemOf(error: unknown): ProblemDetails | undefined {
  const reply = isAxiosError<ProblemDetails | null>(error) ? error.response : undefined;
  return reply?.data?.code && reply.data.detail ? reply.data : undefined;
}

/** A proxy in front of the server may have a size limit of its own. */
const isTooLarge = (error: unknown): boolean =>
  isAxiosError(error) && error.response?.status === 413;

/** True when the request may or may not have taken effect, so sending it again is right. */
export function wentUnanswered(error: unknown): boolean {
  if (!isAxiosError(error) || isTooLarge(error)) return false;
  const reply = error.response;
  // The refusal of a file arrives unparsed, as the file would have.
  const isOurs =
    problemOf(error) ?? String(reply?.headers['content-type']).includes('problem+json');
  return !reply || !isOurs || reply.status >= 500;
}

/** Neither an expired login nor a rate limit says anything about the request itself. */
const passingStatuses = [401, 408, 429];

/** True when sending the same request again would only be refused again. */
export function wasRefused(error: unknown): boolean {
  const status = problemOf(error)?.status ?? 503;
  return isTooLarge(error) || (status < 500 && !passingStatuses.includes(status));
}

/** What the read brought earlier may no longer be shown, even if it is still cached. */
export const isWithdrawn = ({ error }: { error: unknown }): boolean =>
  [403, 404].includes(problemOf(error)?.status ?? 0);

export function explain(error: unknown): string {
  const problem = problemOf(error);
  if (problem) return problem.detail;
  if (error instanceof UnusableReply) return error.message;
  if (isTooLarge(error)) return 'That is too large for the server to take.';
  return isAxiosError(error)
    ? 'The server could not be reached. Check your connection and try again.'
    : 'Something went wrong. Try again.';
}
