interface Dated {
  receivedAt: Date;
}

interface Poll {
  since: Date;
  askedAt: Date;
  stored: readonly Dated[];
  failed: readonly Dated[];
}

/**
 * Where the next poll of a scanner starts: at the latest stored scan that is older than every
 * failed one. A scan dated in the future doesn't count, or it would hide those that come before it.
 */
export function sinceAfterPoll({ since, askedAt, stored, failed }: Poll): Date {
  return stored
    .map((scan) => scan.receivedAt)
    .filter((at) => at <= askedAt && failed.every((scan) => at < scan.receivedAt))
    .reduce((latest, at) => (at > latest ? at : latest), since);
}
