import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import type { Tone } from '@/constants/palette';
import { corner, gutter, touchTarget, wideGutter } from '@/constants/tokens';
import { themedStyles, useIsWide, usePalette } from '@/lib/theme';

interface StripOptions {
  tone: Tone;
  icon: Glyph;
  text: string;
  action?: { label: string; onPress: () => void };
}

const useStyles = themedStyles(() => ({
  underTitle: { paddingHorizontal: gutter, marginBottom: 8 },
  underTopBar: { paddingHorizontal: wideGutter },
  words: { paddingVertical: 8 },
  action: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    paddingHorizontal: 8,
    marginRight: -8,
    borderRadius: corner.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));

/** One line of news from edge to edge, above a screen's content. */
export function Strip({ tone, icon, text, action }: StripOptions): ReactNode {
  const [styles, wide, backgroundColor] = [useStyles(), useIsWide(), usePalette()[`${tone}Wash`]];
  return (
    <Row style={[wide ? styles.underTopBar : styles.underTitle, { backgroundColor }]}>
      <Icon name={icon} size={16} paint={tone} />
      <AppText grow={!wide} variant="label" paint={tone} style={styles.words}>
        {text}
      </AppText>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" paint={tone} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </Row>
  );
}
