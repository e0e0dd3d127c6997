import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Flex';
import { corner } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';

interface RemarkOptions {
  authorName: string;
  byline: string;
  badge?: ReactNode;
  text: string;
  internal: boolean;
  /** Under the text. */
  children: ReactNode;
}

const useStyles = themedStyles((palette) => ({
  internal: {
    marginHorizontal: -8,
    padding: 8,
    borderRadius: corner.field,
    backgroundColor: palette.cautionWash,
  },
}));

/** How a comment looks, sent or not. */
export function Remark({
  authorName,
  byline,
  badge,
  text,
  internal,
  children,
}: RemarkOptions): ReactNode {
  const styles = useStyles();
  return (
    <Row role="article" align="flex-start" style={internal && styles.internal}>
      <Avatar name={authorName} size={28} />
      <Column gap={4} grow>
        <Row wrap gap={4}>
          <AppText variant="caption" paint={internal ? 'caution' : 'softInk'}>
            {byline}
          </AppText>
          {internal && <Badge label="Internal" tone="caution" icon="lock-closed" />}
          {badge}
        </Row>
        {text ? <AppText selectable>{text}</AppText> : null}
        {children}
      </Column>
    </Row>
  );
}
