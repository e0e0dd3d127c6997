import type { ReactNode } from 'react';
import type { Tone } from '@/constants/palette';
import { corner } from '@/constants/tokens';
import { usePalette } from '@/lib/theme';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon, type Glyph } from './Icon';

interface NoticeOptions {
  text: string;
  tone?: Tone;
  icon?: Glyph;
  action?: ReactNode;
}

/** A sentence on a coloured ground. In the alarm tone it is read out as it appears. */
export function Notice({ text, tone = 'caution', icon, action }: NoticeOptions): ReactNode {
  const backgroundColor = usePalette()[`${tone}Wash`];
  return (
    <Row
      role={tone === 'alarm' ? 'alert' : undefined}
      style={{ backgroundColor, borderRadius: corner.field, paddingHorizontal: 12 }}
    >
      <Icon
        name={icon ?? (tone === 'alarm' ? 'alert-circle' : 'information-circle')}
        size={18}
        paint={tone}
      />
      <AppText grow paint={tone} style={{ paddingVertical: 8 }}>
        {text}
      </AppText>
      {action}
    </Row>
  );
}
