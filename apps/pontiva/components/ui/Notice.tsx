import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/palette';
import { corner } from '@/constants/tokens';
import { useTextScale } from '@/lib/text-size';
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

/** The action moves below a sentence that would get less room than this. */
const narrowestSentence = 200;

const styles = StyleSheet.create({
  notice: { borderRadius: corner.field, paddingHorizontal: 12, rowGap: 0 },
  sentence: { flexGrow: 1, maxWidth: '100%', paddingVertical: 8 },
});

/** A sentence on a coloured ground. In the alarm tone it is read out as it appears. */
export function Notice({ text, tone = 'caution', icon, action }: NoticeOptions): ReactNode {
  const backgroundColor = usePalette()[`${tone}Wash`];
  const flexBasis = narrowestSentence * useTextScale();
  return (
    <Row
      wrap
      justify="flex-end"
      role={tone === 'alarm' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Row wrap={false} align="flex-start" style={[styles.sentence, { flexBasis }]}>
        <Icon
          name={icon ?? (tone === 'alarm' ? 'alert-circle' : 'information-circle')}
          size={18}
          paint={tone}
        />
        <AppText paint={tone}>{text}</AppText>
      </Row>
      {action}
    </Row>
  );
}
