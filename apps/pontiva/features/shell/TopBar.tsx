import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { topBarHeight, wideGutter } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';
import { Bell } from '../notifications/Bell';
import { ReadTicketButton } from '../tickets/ReadTicketButton';
import { OrderFinder } from './OrderFinder';

const useStyles = themedStyles((palette) => ({
  bar: {
    minHeight: topBarHeight,
    paddingHorizontal: wideGutter,
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  finder: { width: 420, flexShrink: 1, marginRight: 'auto' },
}));

export function TopBar(): ReactNode {
  const styles = useStyles();
  return (
    <Row role="banner" style={styles.bar}>
      <View style={styles.finder}>
        <OrderFinder />
      </View>
      <ReadTicketButton />
      <Bell />
      <Button label="New order" icon="add" onPress={() => router.navigate('/orders/new')} />
    </Row>
  );
}
