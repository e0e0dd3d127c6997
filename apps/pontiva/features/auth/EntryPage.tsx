import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useWindowTitle } from '@/components/page/use-window-title';
import { AppText, Heading } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { AboveKeyboard, FieldScroller } from '@/components/ui/Keyboard';
import { palettes } from '@/constants/palette';
import { corner, wideGutter } from '@/constants/tokens';
import { useTextScale } from '@/lib/text-size';
import { SchemeContext, useIsWide } from '@/lib/theme';
import { BrandMark } from '../shell/BrandMark';

const [formWidth, panelPadding] = [400, 36];

/** The dark navy frame of every screen before sign-in. */
export function EntryPage({
  title,
  text,
  children,
}: {
  title: string;
  text: string;
  children: ReactNode;
}): ReactNode {
  const [wide, scale] = [useIsWide(), useTextScale()];
  const maxWidth = formWidth * scale + (wide ? 2 * panelPadding : 0);
  useWindowTitle(title);
  return (
    <SchemeContext value="dark">
      <StatusBar style="light" />
      <AboveKeyboard role="main" style={styles.page}>
        <SafeAreaView style={styles.page}>
          <FieldScroller keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centred}>
            <Column gap={16} style={[styles.form, wide && styles.panel, { maxWidth }]}>
              <Column gap={8} align="center">
                <BrandMark size={64} />
                <Heading level={1} centred>
                  {title}
                </Heading>
                <AppText paint="softInk" centred>
                  {text}
                </AppText>
              </Column>
              {children}
            </Column>
          </FieldScroller>
        </SafeAreaView>
      </AboveKeyboard>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palettes.dark.page },
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: wideGutter },
  form: { width: '100%' },
  panel: {
    padding: panelPadding,
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: palettes.dark.faintLine,
    backgroundColor: palettes.dark.sidebar,
  },
});
