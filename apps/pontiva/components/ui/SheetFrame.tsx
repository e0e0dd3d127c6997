import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, gutter, wideGutter } from '@/constants/tokens';
import { useTextScale } from '@/lib/text-size';
import { themedStyles, useIsWide } from '@/lib/theme';
import { Heading } from './AppText';
import { IconButton } from './Button';
import { Row } from './Flex';
import { FieldScroller } from './Keyboard';
import { Layer } from './Layer';

export interface SheetOptions {
  title: string;
  onClose: () => void;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  /** Its width as a dialog. */
  width?: number;
  /** False when the content scrolls by itself. */
  scrolls?: boolean;
  /** Takes the full height, so that its controls stay put when the content changes. */
  tall?: boolean;
  children: ReactNode;
}

const widestSheet = 640;

const useStyles = themedStyles((palette) => ({
  // Reversed, so that toasts stand above the sheet and still come after it for the keyboard.
  atBottom: { flexDirection: 'column-reverse', alignItems: 'center' },
  centred: { justifyContent: 'center', alignItems: 'center', padding: wideGutter },
  sheet: {
    flexShrink: 1,
    width: '100%',
    backgroundColor: palette.card,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  tall: { flexGrow: 1 },
  dialog: { borderRadius: corner.sheet, padding: 4, boxShadow: `0 16px 48px ${palette.shadow}` },
  head: { paddingLeft: gutter, paddingRight: 4, paddingTop: 8 },
  content: { padding: gutter, paddingTop: 8, gap: 12 },
  foot: { padding: gutter, paddingTop: 12, borderTopWidth: 1, borderColor: palette.faintLine },
}));

export function SheetFrame({
  title,
  onClose,
  footer,
  width = 480,
  scrolls = true,
  tall,
  children,
  above,
}: SheetOptions & { above?: ReactNode }): ReactNode {
  const [styles, wide, insets] = [useStyles(), useIsWide(), useSafeAreaInsets()];
  const maxWidth = (wide ? width : widestSheet) * useTextScale();
  return (
    <Layer
      dimmed
      label={title}
      onClose={onClose}
      style={wide ? styles.centred : [styles.atBottom, { paddingTop: insets.top + gutter }]}
    >
      <View
        style={[
          styles.sheet,
          tall && styles.tall,
          wide ? styles.dialog : { paddingBottom: insets.bottom },
          { maxWidth },
        ]}
      >
        <Row style={styles.head}>
          <Heading grow numberOfLines={2}>
            {title}
          </Heading>
          <IconButton label="Close" icon="close" paint="softInk" onPress={onClose} />
        </Row>
        {scrolls ? (
          <FieldScroller keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </FieldScroller>
        ) : (
          children
        )}
        {footer ? (
          <Row wrap justify="flex-end" style={styles.foot}>
            {footer}
          </Row>
        ) : null}
      </View>
      {above}
    </Layer>
  );
}
