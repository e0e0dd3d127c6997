import { regretEndsAt } from '@pontiva/domain/accounts';
import { dayAt } from '@pontiva/domain/calendar';
import { useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';

/** The day on which what was deleted or closed at `askedAt`, or else now, is gone for good. */
export function useErasureDay(askedAt: string | null = null): string {
  const erasesAt = regretEndsAt(askedAt ? new Date(askedAt) : new Date());
  return useFormats().fullDay(dayAt(erasesAt, useIdentity().lab.timeZone));
}
