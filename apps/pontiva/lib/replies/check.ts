import type { AxiosResponse } from 'axios';
import { UnusableReply } from '../problems';

type Reply = AxiosResponse<unknown>;

interface ReplyRule {
  holds: (reply: Reply) => boolean;
  /** What the person is told when it does not. */
  otherwise: string;
}

/** A Wi-Fi sign-in page answers 200 to everything. The API answers with a file to save, JSON or nothing. */
function mayBeOurs({ config, headers, status, data }: Reply): boolean {
  if (config.responseType) return 'content-disposition' in headers;
  return status === 204 || (typeof data === 'object' && data !== null);
}

export const replyRules: ReplyRule[] = [
  {
    holds: mayBeOurs,
    otherwise:
      "Something other than your lab's server answered. If this network has a sign-in page, complete it and try again.",
  },
];

/** Throws unless the reply can be taken for the server's word. */
export function checkReply(reply: Reply): void {
  const broken = replyRules.find(({ holds }) => !holds(reply));
  if (broken) throw new UnusableReply(broken.otherwise, reply);
}
