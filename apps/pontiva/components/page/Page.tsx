import { useIsFocused, type Href } from 'expo-router';
import { createContext, use, type ReactNode, type Ref } from 'react';
import { View, type ScrollView } from 'react-native';
import { corner, gutter, wideGutter } from '@/constants/tokens';
import { goBackOr } from '@/lib/navigation';
import { useIsCramped, useTextScale } from '@/lib/text-size';
import { themedStyles, useIsPhone, useIsWide } from '@/lib/theme';
import { AppText, Heading } from '../ui/AppText';
import { BottomBar } from '../ui/BottomBar';
import { IconButton } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { FieldScroller } from '../ui/Keyboard';
import { useWindowTitle } from './use-window-title';

/** What the shell adds to every page on a phone, where it has no top bar of its own. */
export const PhoneChrome = createContext<{ bell?: ReactNode; banner?: ReactNode }>({});

export interface PageOptions {
  title: string;
  subtitle?: string;
  /** Shows a Back arrow, which leads here if there is no earlier screen. */
  parent?: Href;
  /** In place of the Back arrow. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Pinned to the bottom, under the thumb. */
  footer?: ReactNode;
  /** False when the content scrolls and pads itself, as a RecordList does. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Keeps forms and settings at a readable width. */
  narrow?: boolean;
  children: ReactNode;
}

export const usePageStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  head: { paddingLeft: gutter, paddingRight: 8, paddingTop: 12, paddingBottom: 8, minHeight: 64 },
  headAfterButton: { paddingLeft: 4 },
  wideHead: { paddingHorizontal: wideGutter, paddingTop: 20, paddingBottom: 12, minHeight: 76 },
  title: { flex: 1 },
  // Under large text the actions move below a title that needs the line, and the subtitle joins the content.
  wholeTitle: { maxWidth: '100%' },
  words: { flexShrink: 1 },
  actions: { marginLeft: 'auto' },
  caption: { paddingHorizontal: gutter },
  content: { padding: gutter, paddingTop: 4, gap: 12 },
  wideContent: { padding: wideGutter, paddingTop: 4, gap: 16 },
  centred: { width: '100%', alignSelf: 'center' },
  scroller: { outlineOffset: -2, borderRadius: corner.badge },
  foot: {
    paddingHorizontal: gutter,
    paddingVertical: 12,
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
}));

/** On a tablet, a button across the whole window would be a stretched phone's. */
const widestFooter = 608;

export function PageFooter({ children }: { children: ReactNode }): ReactNode {
  const [phone, wide, maxWidth] = [useIsPhone(), useIsWide(), widestFooter * useTextScale()];
  return (
    <BottomBar inView={useIsFocused()} justify="center" style={usePageStyles().foot}>
      <Row grow style={!phone && !wide && { maxWidth }}>
        {children}
      </Row>
    </BottomBar>
  );
}

/** The frame of every screen behind sign-in. */
export function Page({
  title,
  subtitle,
  parent,
  leading,
  actions,
  footer,
  scrolls = true,
  scrollRef,
  narrow,
  children,
}: PageOptions): ReactNode {
  const [styles, wide, { bell, banner }] = [usePageStyles(), useIsWide(), use(PhoneChrome)];
  useWindowTitle(title);
  const maxWidth = (wide ? 800 : 640) * useTextScale();
  const measure = narrow && [!wide && styles.centred, { maxWidth }];
  const way =
    leading ??
    (parent && <IconButton label="Back" icon="chevron-back" onPress={() => goBackOr(parent)} />);
  const [cramped, gap] = [useIsCramped(), wide ? 8 : 0] as const;
  const caption = subtitle ? (
    <AppText variant={wide ? 'body' : 'caption'} paint="softInk" numberOfLines={2}>
      {subtitle}
    </AppText>
  ) : null;
  return (
    <View style={styles.page}>
      <Row
        gap={gap}
        style={[
          wide ? styles.wideHead : styles.head,
          Boolean(way) && styles.headAfterButton,
          measure,
        ]}
      >
        <Row gap={gap} wrap={false} style={cramped ? styles.wholeTitle : styles.title}>
          {way}
          <Column gap={0} style={styles.words}>
            <Heading level={1} numberOfLines={2}>
              {title}
            </Heading>
            {!cramped && caption}
          </Column>
        </Row>
        <Row gap={gap} wrap={false} style={styles.actions}>
          {actions}
          {!way && bell}
        </Row>
      </Row>
      {banner}
      {scrolls ? (
        <FieldScroller
          ref={scrollRef}
          tabIndex={0}
          style={styles.scroller}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[wide ? styles.wideContent : styles.content, measure]}
        >
          {cramped && caption}
          {children}
        </FieldScroller>
      ) : (
        <Column gap={0} grow style={measure}>
          {cramped && <View style={styles.caption}>{caption}</View>}
          {children}
        </Column>
      )}
      {footer ? <PageFooter>{footer}</PageFooter> : null}
    </View>
  );
}
