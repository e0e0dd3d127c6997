import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/Rows';
import { Segments } from '@/components/ui/Segments';
import { gutter } from '@/constants/tokens';
import { useAppearance, useIsWide } from '@/lib/theme';

const themes = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PreferencesGroup(): ReactNode {
  const [chosen, wide] = [useAppearance().choice, useIsWide()];
  const themeChoice = (
    <Segments
      label="Theme"
      choices={themes}
      value={chosen}
      onChange={(choice) => useAppearance.setState({ choice })}
    />
  );
  return (
    <Card flush title="Preferences">
      <ItemRow
        icon="notifications-outline"
        title="Notifications"
        caption="What you are told, and how"
        onPress={() => router.push('/settings/notifications')}
      />
      <ItemRow
        icon="contrast-outline"
        title="Theme"
        caption="On this device"
        trailing={wide && <View>{themeChoice}</View>}
      />
      {!wide && <View style={{ padding: gutter, paddingTop: 4 }}>{themeChoice}</View>}
    </Card>
  );
}
