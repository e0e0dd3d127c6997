import { useLoginState } from './state';

/** For state outside React that the next member on this device must not inherit. */
export function onMemberChange(forget: () => void): void {
  useLoginState.subscribe(({ identity }, before) => {
    if (identity?.member.id !== before.identity?.member.id) forget();
  });
}
