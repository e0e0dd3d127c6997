import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { topBarHeight, wideGutter } from '@/constants/tokens';
import { useTextScale } from '@/lib/text-size';
import { themedStyles } from '@/lib/theme';
import { Bell } from '../notifications/Bell';
import { ReadTicketButton } from '../tickets/ReadTicketButton';
import { OrderFinder } from './OrderFinder';

const finderWidth = 420;

const useStyles = themedStyles((palette) => ({
  bar: {
    minHeight: topBarHeight,
    paddingHorizontal: wideGutter,
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  finder: { flexShrink: 1, marginRight: 'auto' },
}));

export function TopBar(): ReactNode {
  const [styles, width] = [useStyles(), finderWidth * useTextScale()];
  return (
    <Row role="banner" style={styles.bar}>
      <View style={[styles.finder, { width }]}>
        <OrderFinder />
      </View>
      <ReadTicketButton />
      <Bell />
      <Button label="New order" icon="add" onPress={() => router.navigate('/orders/new')} />
    </Row>
  );
}
