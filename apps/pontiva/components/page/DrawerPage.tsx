import { useIsFocused, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { gutter } from '@/constants/tokens';
import { goBackOr } from '@/lib/navigation';
import { useTextScale } from '@/lib/text-size';
import { themedStyles, useIsWide } from '@/lib/theme';
import { useKeyShortcut } from '@/lib/use-key-shortcut';
import { AppText, Heading } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { FieldScroller } from '../ui/Keyboard';
import { Page, PageFooter, usePageStyles, type PageOptions } from './Page';
import { useWindowTitle } from './use-window-title';

interface DrawerPageOptions extends Omit<PageOptions, 'scrolls' | 'narrow'> {
  parent: Href;
  /** Beside the title, on wide screens only. */
  badges?: ReactNode;
  width?: number;
}

const useStyles = themedStyles((palette) => ({
  beside: { flex: 1 },
  drawer: {
    maxWidth: '100%',
    backgroundColor: palette.page,
    borderLeftWidth: 1,
    borderColor: palette.line,
    boxShadow: `-8px 0 24px ${palette.shadow}`,
  },
  head: {
    minHeight: 80,
    paddingLeft: 20,
    paddingRight: 8,
    paddingVertical: 12,
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  content: { paddingHorizontal: 20, paddingVertical: gutter, gap: 12 },
}));

/** A record with its own address: a drawer over the list on wide screens, a whole page on phones. */
export function DrawerPage(options: DrawerPageOptions): ReactNode {
  return useIsWide() ? <Drawer {...options} /> : <Page {...options} />;
}

function Drawer({
  title,
  subtitle,
  parent,
  badges,
  actions,
  footer,
  scrollRef,
  width = 800,
  children,
}: DrawerPageOptions): ReactNode {
  const [styles, page, scale] = [useStyles(), usePageStyles(), useTextScale()];
  const close = (): void => goBackOr(parent);
  useWindowTitle(title);
  useKeyShortcut('Escape', close, useIsFocused());

  return (
    <Row grow gap={0} align="stretch">
      <View
        style={styles.beside}
        onStartShouldSetResponder={() => true}
        onResponderRelease={close}
      />
      <View style={[styles.drawer, { width: width * scale }]}>
        <Row style={styles.head}>
          <Column gap={2} grow>
            <Row wrap>
              <Heading level={1} numberOfLines={2}>
                {title}
              </Heading>
              {badges}
            </Row>
            {subtitle ? (
              <AppText paint="softInk" numberOfLines={2}>
                {subtitle}
              </AppText>
            ) : null}
          </Column>
          {actions}
          <IconButton label="Close" icon="close" paint="softInk" onPress={close} />
        </Row>
        <FieldScroller
          ref={scrollRef}
          tabIndex={0}
          style={page.scroller}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </FieldScroller>
        {footer ? <PageFooter>{footer}</PageFooter> : null}
      </View>
    </Row>
  );
}
