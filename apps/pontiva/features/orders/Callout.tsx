import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { corner } from '@/constants/tokens';
import { useModestScale } from '@/lib/text-size';
import { themedStyles } from '@/lib/theme';

interface CalloutOptions {
  icon: Glyph;
  title: string;
  text: string;
  /** Buttons, beside the words if there is room, and otherwise under them. */
  children?: ReactNode;
}

const iconSize = 18;

const useStyles = themedStyles((palette) => ({
  ground: { backgroundColor: palette.cautionWash, borderRadius: corner.field, padding: 12 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
}));

/** A notice that waits for someone's decision. */
export function Callout({ icon, title, text, children }: CalloutOptions): ReactNode {
  const styles = useStyles();
  const underWords = iconSize * useModestScale() + 8;
  return (
    <Row wrap gap={12} style={styles.ground}>
      <Row align="flex-start" style={styles.words}>
        <Icon name={icon} size={iconSize} paint="caution" />
        <Column grow gap={2}>
          <AppText variant="strong" paint="caution">
            {title}
          </AppText>
          <AppText selectable>{text}</AppText>
        </Column>
      </Row>
      {children ? (
        <Row wrap style={{ flexShrink: 1, marginLeft: underWords }}>
          {children}
        </Row>
      ) : null}
    </Row>
  );
}
