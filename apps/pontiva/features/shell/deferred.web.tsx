import { useEffect, type ComponentType, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { create } from 'zustand';
import { Column } from '@/components/ui/Flex';
import type { DeferredScreens } from './deferred';

// Not React.lazy: once Suspense has shown its fallback, it holds the screen back for 300 ms.
const useDownload = create<{ screens?: DeferredScreens; failure?: Error }>(() => ({}));

async function download(): Promise<void> {
  // Rendering every screen again in the middle of a key press would lose that press.
  if (useDownload.getState().screens) return;
  useDownload.setState({ screens: await import('./deferred-screens') });
}

// Whoever touches the page is about to want another screen. If this fails, that screen tries again.
for (const sign of ['pointermove', 'pointerdown', 'keydown']) {
  window.addEventListener(sign, () => download().catch(() => undefined), { once: true });
}

export function deferred(name: keyof DeferredScreens): ComponentType {
  return function Deferred(props): ReactNode {
    const { screens, failure } = useDownload();
    useEffect(() => {
      if (!screens) download().catch((error: Error) => useDownload.setState({ failure: error }));
    }, [screens]);

    const Screen = screens?.[name] as ComponentType | undefined;
    if (Screen) return <Screen {...props} />;
    if (failure) throw failure;
    return (
      <Column grow justify="center">
        <ActivityIndicator aria-label="Loading" />
      </Column>
    );
  };
}
