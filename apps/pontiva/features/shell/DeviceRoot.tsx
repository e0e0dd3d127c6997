import { useEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useAppearance } from '@/lib/theme';

export function DeviceRoot({ children }: { children: ReactNode }): ReactNode {
  const { choice } = useAppearance();
  // So the keyboard and the system's pickers follow the theme that was chosen in Settings.
  useEffect(
    () => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
    [choice],
  );
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
