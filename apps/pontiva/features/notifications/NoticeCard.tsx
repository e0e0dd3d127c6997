import type { MemberNotification } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { corner } from '@/constants/tokens';
import { dotted, useFormats } from '@/lib/format';
import { themedStyles, usePalette } from '@/lib/theme';
import { lookOfKind } from './kinds';

const useStyles = themedStyles((palette) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12 },
  disc: { padding: 8, borderRadius: corner.pill },
  dot: { width: 10, height: 10, borderRadius: corner.pill, backgroundColor: palette.brand },
}));

export function NoticeCard({
  notice,
  onPress,
}: {
  notice: MemberNotification;
  onPress: () => void;
}): ReactNode {
  const [styles, palette, formats] = [useStyles(), usePalette(), useFormats()];
  const { icon, tone } = lookOfKind[notice.type];
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={[styles.disc, { backgroundColor: palette[`${tone}Wash`] }]}>
        <Icon name={icon} paint={tone} />
      </View>
      <Column gap={2} grow>
        <AppText variant={notice.read ? 'body' : 'strong'}>{notice.text}</AppText>
        <AppText variant="caption" paint="softInk">
          {dotted(notice.clientName, formats.moment(notice.createdAt))}
        </AppText>
      </Column>
      {!notice.read && <View role="img" aria-label="Unread" style={styles.dot} />}
    </Card>
  );
}
