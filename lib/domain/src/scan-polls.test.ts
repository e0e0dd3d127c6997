import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sinceAfterPoll } from './scan-polls';

const at = (time) => ({ receivedAt: new Date(time) });
const poll = { since: new Date(10), askedAt: new Date(30) };

test('the next poll starts at the latest scan that is stored with all before it', () => {
  expect(sinceAfterPoll({ ...poll, stored: [at(25), at(12)], failed: [] })).toEqual(new Date(25));
  expect(sinceAfterPoll({ ...poll, stored: [at(25), at(12)], failed: [at(20)] })).toEqual(
    new Date(12),
  );
  expect(sinceAfterPoll({ ...poll, stored: [at(25)], failed: [at(NaN)] })).toEqual(poll.since);
});

test('it never goes back, into the future, or as far as a scan that failed', () => {
  const scans = fc.array(fc.integer({ min: 11, max: 40 }).map(at));
  fc.assert(
    fc.property(scans, scans, (stored, failed) => {
      const next = sinceAfterPoll({ ...poll, stored, failed });
      return (
        next >= poll.since && next <= poll.askedAt && failed.every((scan) => next < scan.receivedAt)
      );
    }),
  );
});
