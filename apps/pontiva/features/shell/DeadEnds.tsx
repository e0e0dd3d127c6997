import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import { Page } from '@/components/page/Page';
import { useWindowTitle } from '@/components/page/use-window-title';
import { Button } from '@/components/ui/Button';
import { NotAllowed, Placeholder } from '@/components/ui/Placeholder';
import { useIsOnline } from '@/lib/connection';
import { usePalette } from '@/lib/theme';
import { useNewReleaseAtOnce } from '../offline/use-release';
import { Appearance } from './Appearance';

const toTheStart = <Button label="Go to the start" onPress={() => router.replace('/')} />;

function WholeWindow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: usePalette().page }}
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
    >
      {children}
    </ScrollView>
  );
}

export function UnknownAddress(): ReactNode {
  useWindowTitle('Page not found');
  return (
    <WholeWindow>
      <Placeholder
        icon="compass-outline"
        title="There is no page at this address"
        text="The link may be old or mistyped."
        action={toTheStart}
      />
    </WholeWindow>
  );
}

export function WrongRole(): ReactNode {
  return (
    <Page title="No access" parent="/">
      <NotAllowed action={toTheStart} />
    </Page>
  );
}

function CrashNews({ retry }: ErrorBoundaryProps): ReactNode {
  useNewReleaseAtOnce();
  // A browser asks again for a script that failed to load only after a reload.
  const again = (): void => (Platform.OS === 'web' ? window.location.reload() : void retry());
  return (
    <Placeholder
      icon="bandage-outline"
      title="This screen ran into a problem"
      text={`Everything that you saved is safe.${useIsOnline() ? '' : ' Reconnect, then try again.'}`}
      action={<Button label="Try again" onPress={again} />}
    />
  );
}

/** One screen has failed. The menu and the other screens go on working. */
export function ScreenCrash(crash: ErrorBoundaryProps): ReactNode {
  return (
    <Page title="Something went wrong" parent="/">
      <CrashNews {...crash} />
    </Page>
  );
}

/** What has failed is a screen before sign-in, or the frame around the screens. */
export function AppCrash(crash: ErrorBoundaryProps): ReactNode {
  return (
    <Appearance>
      <WholeWindow>
        <CrashNews {...crash} />
      </WholeWindow>
    </Appearance>
  );
}
