import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { corner, touchTarget } from '@/constants/tokens';
import { onceLayerIsGone } from '@/lib/closing-layers';
import { arrowsGoRound } from '@/lib/key-strokes';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon, type Glyph } from './Icon';
import { Popover, type Opener } from './Popover';
import { Tappable } from './Tappable';

export interface MenuAction {
  label: string;
  icon: Glyph;
  onPress: () => void;
  destructive?: boolean;
  disabled?: boolean;
}

interface ActionMenuOptions {
  label?: string;
  /** `false` leaves an action out, so conditions can stand in the list. */
  actions: (MenuAction | false)[];
  outlined?: boolean;
  /** In place of the three dots. */
  opener?: (opener: Opener) => ReactNode;
}

const styles = StyleSheet.create({
  menu: { padding: 8, paddingTop: 0 },
  action: {
    minHeight: touchTarget,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: corner.badge,
    outlineOffset: -2,
  },
});

export function ActionMenu({
  label = 'More actions',
  actions,
  outlined,
  opener,
}: ActionMenuOptions): ReactNode {
  const offered = actions.filter((action) => action !== false);
  if (offered.length === 0) return null;
  return (
    <Popover
      title={label}
      opener={
        opener ??
        ((props) => (
          <IconButton {...props} label={label} icon="ellipsis-horizontal" outlined={outlined} />
        ))
      }
    >
      {(close) => (
        <ScrollView {...arrowsGoRound.upAndDown} contentContainerStyle={styles.menu}>
          {offered.map((action) => (
            <Tappable
              key={action.label}
              disabled={action.disabled}
              style={styles.action}
              onPress={() => {
                close();
                onceLayerIsGone(action.onPress);
              }}
            >
              <Icon name={action.icon} paint={action.destructive ? 'alarm' : 'softInk'} />
              <AppText variant="medium" paint={action.destructive ? 'alarm' : 'ink'}>
                {action.label}
              </AppText>
            </Tappable>
          ))}
        </ScrollView>
      )}
    </Popover>
  );
}
