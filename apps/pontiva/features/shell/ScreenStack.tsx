import { Stack, useIsFocused } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useIsWide, usePalette } from '@/lib/theme';
import { ScreenCrash } from './DeadEnds';
import { isDestination, opensAsDrawer } from './destinations';
import { FocusScope } from './FocusScope';
import { ListBehind } from './ListBehind';

interface StackedOptions {
  route: { key: string; name: string };
  children: ReactNode;
}

function Stacked({ route, children }: StackedOptions): ReactNode {
  const [wide, focused] = [useIsWide(), useIsFocused()];
  const routes = useNavigationState((state) => state.routes);
  const place = routes.findIndex(({ key }) => key === route.key);
  // Screens from before the latest menu choice stay in the history, but stop rendering and reading.
  if (!focused && routes.slice(place + 1).some(({ name }) => isDestination(name))) return null;
  return (
    <>
      {wide && place === 0 && opensAsDrawer(route.name) && <ListBehind routeName={route.name} />}
      <FocusScope covered={!focused}>{children}</FocusScope>
    </>
  );
}

export function ScreenStack(): ReactNode {
  const [wide, { page }] = [useIsWide(), usePalette()];
  return (
    <Stack
      unstable_screenErrorBoundary={ScreenCrash}
      screenLayout={({ route, children }) => <Stacked route={route}>{children}</Stacked>}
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
