import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, gutter } from '@/constants/tokens';
import { useIsCramped } from '@/lib/text-size';
import { themedStyles } from '@/lib/theme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';

interface ItemRowOptions {
  title: string;
  caption?: string;
  icon?: Glyph;
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode;
  /** Must hold no button when the row itself can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
}

const useStyles = themedStyles((palette) => ({
  // The first row's line hides under the card's own edge.
  row: {
    minHeight: 56,
    paddingHorizontal: gutter,
    paddingVertical: 8,
    marginTop: -1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderTopWidth: 1,
    borderColor: palette.faintLine,
    outlineOffset: -3,
  },
  content: { rowGap: 4 },
  words: { minWidth: 112 },
  tile: {
    width: 40,
    height: 40,
    borderRadius: corner.field,
    backgroundColor: palette.brandWash,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

/** One line of a short list inside a flush card, such as a setting. */
export function ItemRow({
  title,
  caption,
  icon,
  leading,
  trailing,
  onPress,
}: ItemRowOptions): ReactNode {
  const [styles, cramped] = [useStyles(), useIsCramped()];
  const content = (
    <Row grow wrap justify={cramped ? 'flex-start' : 'flex-end'} gap={12} style={styles.content}>
      {icon && !cramped ? (
        <View style={styles.tile}>
          <Icon name={icon} paint="brand" />
        </View>
      ) : (
        leading
      )}
      <Column gap={0} grow style={!cramped && styles.words}>
        <AppText variant="strong">{title}</AppText>
        {caption ? (
          <AppText variant="caption" paint="softInk">
            {caption}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} paint="softInk" />
    </Tappable>
  );
}

/** A label and its value on one line. Without a value it shows nothing. */
export function Fact({ label, value }: { label: string; value: ReactNode }): ReactNode {
  if (value === null || value === undefined || value === '') return null;
  return (
    <Row justify="space-between" align="flex-start" gap={16} style={{ rowGap: 0 }}>
      <AppText paint="softInk" style={{ flexShrink: 0, maxWidth: '100%' }}>
        {label}
      </AppText>
      {typeof value === 'object' ? (
        value
      ) : (
        <AppText selectable style={{ textAlign: 'right', marginLeft: 'auto' }}>
          {value}
        </AppText>
      )}
    </Row>
  );
}
