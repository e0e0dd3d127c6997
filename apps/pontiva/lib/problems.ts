import type { ProblemDetails } from '@pontiva/queries/models';
import { isAxiosError } from 'axios';

/** What the server said when it refused, or nothing if it never answered. */
export function problemOf(error: unknown): ProblemDetails | undefined {
  const body = isAxiosError<ProblemDetails | null>(error) ? error.response?.data : undefined;
  return body?.code ? body : undefined;
}

/** True when the request may or may not have taken effect, so sending it again is right. */
export function wentUnanswered(error: unknown): boolean {
  return isAxiosError(error) && (error.response?.status ?? 503) >= 500;
}

/** What the read brought earlier may no longer be shown, even if it is still cached. */
export const isWithdrawn = ({ error }: { error: unknown }): boolean =>
  [403, 404].includes(problemOf(error)?.status ?? 0);

export function explain(error: unknown): string {
  const problem = problemOf(error);
  if (problem) return problem.detail;
  return isAxiosError(error)
    ? 'The server could not be reached. Check your connection and try again.'
    : 'Something went wrong. Try again.';
}
