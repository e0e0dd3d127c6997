import { useSegments } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PhoneChrome } from '@/components/page/Page';
import { Column, Row } from '@/components/ui/Flex';
import { AboveKeyboard } from '@/components/ui/Keyboard';
import { useIsWide, usePalette } from '@/lib/theme';
import { Bell } from '../notifications/Bell';
import { ConnectionBanner } from '../offline/ConnectionBanner';
import { BottomTabs } from './BottomTabs';
import { opensAsDrawer } from './destinations';
import { ScreenStack } from './ScreenStack';
import { Sidebar } from './Sidebar';
import { SkipLink } from './SkipLink';
import { TopBar } from './TopBar';
import { useAndroidBack } from './use-android-back';

const chrome = { phone: { bell: <Bell />, banner: <ConnectionBanner /> }, wide: {} };

/** A sidebar and top bar on wide screens, and tabs on phones, around the screens. */
export function Shell(): ReactNode {
  const [wide, palette, insets] = [useIsWide(), usePalette(), useSafeAreaInsets()];
  const inRecord = opensAsDrawer(useSegments().slice(1).join('/'));
  const main = useRef<View>(null);
  useAndroidBack();
  return (
    <AboveKeyboard
      style={{
        flex: 1,
        backgroundColor: palette.page,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <Row grow wrap={false} gap={0} align="stretch">
        {wide && Platform.OS === 'web' && <SkipLink onPress={() => main.current?.focus()} />}
        {wide && <Sidebar />}
        <Column grow gap={0}>
          {wide && <TopBar />}
          {wide && <ConnectionBanner />}
          <View ref={main} role="main" tabIndex={-1} style={{ flex: 1, overflow: 'hidden' }}>
            <PhoneChrome value={wide ? chrome.wide : chrome.phone}>
              <ScreenStack />
            </PhoneChrome>
          </View>
          {!wide && !inRecord && <BottomTabs />}
          <View style={{ height: insets.bottom, backgroundColor: palette.card }} />
        </Column>
      </Row>
    </AboveKeyboard>
  );
}
