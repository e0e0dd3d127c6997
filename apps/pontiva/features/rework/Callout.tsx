import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { corner } from '@/constants/tokens';
import { themedStyles, useIsPhone } from '@/lib/theme';

interface CalloutOptions {
  icon: Glyph;
  title: string;
  text: string;
  /** Buttons, beside the words on wide screens and under them on phones. */
  children?: ReactNode;
}

const useStyles = themedStyles((palette) => ({
  ground: { backgroundColor: palette.cautionWash, borderRadius: corner.field, padding: 12 },
  underWords: { marginLeft: 26 },
}));

/** A notice that waits for someone's decision. */
export function Callout({ icon, title, text, children }: CalloutOptions): ReactNode {
  const [styles, phone] = [useStyles(), useIsPhone()];
  const Frame = phone ? Column : Row;
  return (
    <Frame gap={12} style={styles.ground}>
      <Row grow={!phone} align="flex-start">
        <Icon name={icon} size={18} paint="caution" />
        <Column grow gap={2}>
          <AppText variant="strong" paint="caution">
            {title}
          </AppText>
          <AppText selectable>{text}</AppText>
        </Column>
      </Row>
      {children ? (
        <Row wrap={phone} style={phone && styles.underWords}>
          {children}
        </Row>
      ) : null}
    </Frame>
  );
}
