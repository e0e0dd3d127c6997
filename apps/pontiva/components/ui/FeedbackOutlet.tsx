import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palettes } from '@/constants/palette';
import { corner, gutter, sidebarWidth, wideGutter } from '@/constants/tokens';
import { dropToast, holdToast, useFeedback, type ShownToast } from '@/lib/feedback';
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

function Toast({ id, text, failed, action }: ShownToast): ReactNode {
  const maxWidth = toastWidth * useTextScale();
  return (
    <Row
      justify="flex-end"
      style={[styles.toast, { maxWidth }]}
      onFocus={() => holdToast(id)}
      onBlur={() => holdToast(undefined)}
    >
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
  );
}

function Toasts({ inFlow, inFront }: OutletOptions & { inFront: boolean }): ReactNode {
  const toasts = useFeedback((feedback) => feedback.toasts);
  const bottom = useSafeAreaInsets().bottom + useBottomBars().height;
  const left = sidebarWidth * useTextScale();
  const floating = [
    useIsWide() ? [styles.besideSidebar, { left }] : styles.acrossScreen,
    { bottom },
  ];
  // A screen reader tells only of what is added to a region that was already there.
  return (
    <SchemeContext value="dark">
      <View
        role={inFront ? 'status' : undefined}
        aria-live="polite"
        style={[styles.toasts, !inFlow && floating]}
      >
        {inFront && toasts.map((toast) => <Toast key={toast.id} {...toast} />)}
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
  const inFront = usePlaceInPile('outlets') === 'top';
  return (
    <>
      <Toasts inFlow={inFlow} inFront={inFront} />
      {inFront && <OpenQuestion />}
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
