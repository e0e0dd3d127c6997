import { Stack } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useIsWide, usePalette } from '@/lib/theme';
import { isDestination, opensAsDrawer } from './destinations';

/** Screens from before the latest menu choice stay in the history, but stop rendering and reading. */
function WhileNearTop({
  routeKey,
  children,
}: {
  routeKey: string;
  children: ReactNode;
}): ReactNode {
  const buried = useNavigationState(({ routes }) =>
    routes
      .slice(routes.findIndex(({ key }) => key === routeKey) + 1)
      .some(({ name }) => isDestination(name)),
  );
  return buried ? null : children;
}

export function ScreenStack(): ReactNode {
  const [wide, { page }] = [useIsWide(), usePalette()];
  return (
    <Stack
      screenLayout={({ route, children }) => (
        <WhileNearTop routeKey={route.key}>{children}</WhileNearTop>
      )}
      screenOptions={({ route }) => {
        const overList = wide && opensAsDrawer(route.name);
        return {
          headerShown: false,
          presentation: overList ? 'containedTransparentModal' : 'card',
          animation: wide || isDestination(route.name) ? 'none' : 'default',
          contentStyle: { backgroundColor: overList ? 'transparent' : page },
        };
      }}
    />
  );
}
