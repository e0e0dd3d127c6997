import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useWindowTitle } from '@/components/page/use-window-title';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Placeholder, type PlaceholderOptions } from '@/components/ui/Placeholder';
import { usePalette } from '@/lib/theme';
import { useNewReleaseAtOnce } from '../offline/use-release';

function DeadEnd(options: PlaceholderOptions): ReactNode {
  return (
    <Column grow role="main" justify="center" style={{ backgroundColor: usePalette().page }}>
      <Placeholder {...options} />
    </Column>
  );
}

export function UnknownAddress(): ReactNode {
  useWindowTitle('Page not found');
  return (
    <DeadEnd
      icon="compass-outline"
      title="There is no page at this address"
      text="The link may be old or mistyped."
      action={<Button label="Go to the start" onPress={() => router.replace('/')} />}
    />
  );
}

export function CrashPage({ retry }: ErrorBoundaryProps): ReactNode {
  useNewReleaseAtOnce();
  // A browser asks again for a script that failed to load only after a reload.
  const again = (): void => (Platform.OS === 'web' ? window.location.reload() : void retry());
  return (
    <DeadEnd
      icon="bandage-outline"
      title="This screen ran into a problem"
      text="Everything that you saved is safe."
      action={<Button label="Try again" onPress={again} />}
    />
  );
}
