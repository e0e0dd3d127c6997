import { useDescribeServer } from '@pontiva/queries/auth';

/** Until the server has said otherwise, everything is offered: a refusal explains itself. */
export function useServerFacts(): { sendsMail: boolean; takesNewLabs: boolean } {
  return useDescribeServer().data ?? { sendsMail: true, takesNewLabs: true };
}
