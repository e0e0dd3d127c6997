import type { Role } from '@pontiva/domain/vocabulary';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIdentity } from '@/lib/login/state';
import { useIsWide } from '@/lib/theme';
import { behindMore, isWithin, menuFor } from './destinations';

/** A record's list, then More if that led to it, then the role's home. */
function screenAbove(pathname: string, role: Role, hasTabs: boolean): string {
  const { tabs, daily, setup } = menuFor[role];
  const section = [...daily, ...setup].find((destination) => isWithin(pathname, destination));
  if (section && section.path !== pathname) return section.path;
  return section && hasTabs && behindMore(role).includes(section) ? '/more' : tabs[0].path;
}

/** A tab or a link leaves no earlier screen, so Back would close the app. Only home should do that. */
export function useAndroidBack(): void {
  const [pathname, { role }, wide] = [usePathname(), useIdentity().member, useIsWide()];
  useEffect(() => {
    const above = screenAbove(pathname, role, !wide);
    if (Platform.OS !== 'android' || above === pathname) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (router.canGoBack()) return false;
      router.replace(above);
      return true;
    });
    return () => subscription.remove();
  }, [pathname, role, wide]);
}
