import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomBar } from '@/components/ui/BottomBar';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { modestTextScale } from '@/constants/tokens';
import { useIdentity } from '@/lib/login/state';
import { useIsCramped } from '@/lib/text-size';
import { themedStyles } from '@/lib/theme';
import { DestinationCount } from './DestinationCount';
import { behindMore, goToDestination, isWithin, menuFor } from './destinations';

const useStyles = themedStyles((palette) => ({
  bar: {
    gap: 0,
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
  tab: {
    minHeight: 56,
    paddingVertical: 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    outlineOffset: -2,
  },
  even: { flex: 1 },
  asWideAsItsName: { flexGrow: 1, flexShrink: 1 },
  label: { fontSize: 11 },
  count: { position: 'absolute', top: 2, left: '55%' },
}));

export function BottomTabs(): ReactNode {
  const [styles, pathname, { role }] = [useStyles(), usePathname(), useIdentity().member];
  const cramped = useIsCramped();
  return (
    <BottomBar role="navigation" aria-label="Main" wrap={false} style={styles.bar}>
      {menuFor[role].tabs.map((tab) => {
        const leadsTo = tab.path === '/more' ? [tab, ...behindMore(role)] : [tab];
        const current = leadsTo.some((destination) => isWithin(pathname, destination));
        const paint = current ? 'brand' : 'softInk';
        return (
          <Tappable
            key={tab.path}
            aria-current={current && 'page'}
            onPress={() => goToDestination(tab)}
            style={[styles.tab, cramped ? styles.asWideAsItsName : styles.even]}
          >
            <Icon name={current ? tab.icon : `${tab.icon}-outline`} size={22} paint={paint} />
            <AppText
              variant={current ? 'label' : 'caption'}
              paint={paint}
              numberOfLines={1}
              maxFontSizeMultiplier={cramped ? modestTextScale : undefined}
              style={styles.label}
            >
              {tab.label}
            </AppText>
            <View style={styles.count}>
              <DestinationCount among={leadsTo} />
            </View>
          </Tappable>
        );
      })}
    </BottomBar>
  );
}
