import { dayAt, type Day } from '@pontiva/domain/calendar';
import { useIdentity } from '@/lib/login/state';

/** The day on which the lab started with Pontiva. */
export function useFoundingDay(): Day {
  const { createdAt, timeZone } = useIdentity().lab;
  return dayAt(new Date(createdAt), timeZone);
}
