import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/Rows';
import { Segments } from '@/components/ui/Segments';
import { OnOff } from '@/components/ui/Toggles';
import { gutter } from '@/constants/tokens';
import { useAppearance, useIsWide } from '@/lib/theme';
import { useSlashShortcut } from '@/lib/use-key-shortcut';

const themes = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function SlashShortcutRow(): ReactNode {
  const [title, shortcut] = ['The / key goes to search', useSlashShortcut()];
  return (
    <ItemRow
      icon="search-outline"
      title={title}
      caption="On this device"
      trailing={
        <OnOff
          hideLabel
          label={title}
          value={shortcut.on}
          onChange={(on) => useSlashShortcut.setState({ on })}
        />
      }
    />
  );
}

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
      {wide && Platform.OS === 'web' && <SlashShortcutRow />}
    </Card>
  );
}
