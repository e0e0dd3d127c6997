import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palettes } from '@/constants/palette';
import { corner, gutter, sidebarWidth, wideGutter } from '@/constants/tokens';
import { dropToast, useFeedback } from '@/lib/feedback';
import { useTextScale } from '@/lib/text-size';
import { SchemeContext, useIsWide } from '@/lib/theme';
import { usePlaceInPile } from '@/lib/use-place-in-pile';
import { AppText } from './AppText';
import { useBottomBars } from './BottomBar';
import { Button, IconButton } from './Button';
import { Row } from './Flex';
import { Icon } from './Icon';
import { SheetFrame } from './SheetFrame';

interface OutletOptions {
  /** Toasts take room of their own, instead of floating over the screen. */
  inFlow?: boolean;
}

const toastWidth = 368;

function Toasts({ inFlow }: OutletOptions): ReactNode {
  const toasts = useFeedback((feedback) => feedback.toasts);
  const bottom = useSafeAreaInsets().bottom + useBottomBars().height;
  const scale = useTextScale();
  const floating = useIsWide()
    ? [styles.besideSidebar, { bottom, left: sidebarWidth * scale }]
    : [styles.acrossScreen, { bottom }];
  return (
    <SchemeContext value="dark">
      <View role="status" aria-live="polite" style={[styles.toasts, !inFlow && floating]}>
        {toasts.map(({ id, text, failed, action }) => (
          <Row key={id} justify="flex-end" style={[styles.toast, { maxWidth: toastWidth * scale }]}>
            {failed && <Icon name="alert-circle" paint="alarm" />}
            <AppText grow style={styles.words}>
              {text}
            </AppText>
            {action && (
              <Button
                kind="plain"
                label={action.label}
                onPress={() => {
                  dropToast(id);
                  action.onPress();
                }}
              />
            )}
            <IconButton
              label="Dismiss"
              icon="close"
              size={18}
              paint="softInk"
              onPress={() => dropToast(id)}
            />
          </Row>
        ))}
      </View>
    </SchemeContext>
  );
}

function OpenQuestion(): ReactNode {
  const [question, wide] = [useFeedback((feedback) => feedback.question), useIsWide()];
  if (!question) return null;
  const { title, text, yes, no = 'Not now', destructive, answer } = question;
  const buttons = (
    <>
      <Button grow={!wide} kind="outlined" label={no} onPress={() => answer(false)} />
      <Button
        grow={!wide}
        kind={destructive ? 'danger' : 'primary'}
        label={yes}
        onPress={() => answer(true)}
      />
    </>
  );
  return (
    <SheetFrame title={title} width={420} onClose={() => answer(false)} footer={buttons}>
      <AppText>{text}</AppText>
    </SheetFrame>
  );
}

/** Where toasts and questions appear. Only the newest outlet shows them, so no sheet covers them. */
export function FeedbackOutlet({ inFlow }: OutletOptions): ReactNode {
  if (usePlaceInPile('outlets') !== 'top') return null;
  return (
    <>
      <Toasts inFlow={inFlow} />
      <OpenQuestion />
    </>
  );
}

const styles = StyleSheet.create({
  toasts: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingHorizontal: gutter,
    pointerEvents: 'box-none',
  },
  acrossScreen: { position: 'absolute', left: 0, right: 0 },
  besideSidebar: {
    position: 'absolute',
    right: 0,
    alignItems: 'flex-start',
    paddingHorizontal: wideGutter,
    paddingBottom: gutter,
  },
  toast: {
    width: '100%',
    rowGap: 0,
    marginBottom: 8,
    paddingLeft: gutter,
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: palettes.dark.firmLine,
    backgroundColor: palettes.dark.card,
    boxShadow: `0 6px 20px ${palettes.light.shadow}`,
  },
  words: { paddingVertical: 12 },
});
