import { useCountUnread } from '@pontiva/queries/notifications';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBubble } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';

const styles = StyleSheet.create({ bubble: { position: 'absolute', top: 2, right: 0 } });

export function Bell(): ReactNode {
  const count = useCountUnread().data?.count ?? 0;
  return (
    <IconButton
      label={count > 0 ? `Notifications, ${count} unread` : 'Notifications'}
      icon="notifications-outline"
      onPress={() => router.navigate('/notifications')}
    >
      <View aria-hidden style={styles.bubble}>
        <CountBubble count={count} />
      </View>
    </IconButton>
  );
}
