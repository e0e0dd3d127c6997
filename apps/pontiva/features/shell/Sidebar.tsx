import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { sidebarWidth, topBarHeight, touchTarget } from '@/constants/tokens';
import { useIdentity } from '@/lib/login/state';
import { useTextScale } from '@/lib/text-size';
import { SchemeContext, themedStyles } from '@/lib/theme';
import { BrandMark } from './BrandMark';
import { DestinationCount } from './DestinationCount';
import { goToDestination, isWithin, menuFor, type Destination } from './destinations';

const useStyles = themedStyles((palette) => ({
  sidebar: { backgroundColor: palette.sidebar },
  brand: { minHeight: topBarHeight, paddingHorizontal: 20 },
  entries: { paddingHorizontal: 12, paddingVertical: 4 },
  entry: {
    minHeight: touchTarget,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: 8,
    outlineColor: palette.onSidebar,
  },
  current: { backgroundColor: palette.brand },
  section: { paddingHorizontal: 12, paddingTop: 20, paddingBottom: 4 },
  who: {
    marginHorizontal: 12,
    paddingVertical: 16,
    paddingHorizontal: 8,
    borderTopWidth: 1,
    borderColor: palette.sidebarLine,
  },
}));

function Entry({ destination }: { destination: Destination }): ReactNode {
  const styles = useStyles();
  const current = isWithin(usePathname(), destination);
  const paint = current ? 'onBrand' : 'onSidebar';
  return (
    <Tappable
      aria-current={current && 'page'}
      onPress={() => goToDestination(destination)}
      style={[styles.entry, current && styles.current]}
    >
      <Icon
        name={current ? destination.icon : `${destination.icon}-outline`}
        size={18}
        paint={paint}
      />
      <AppText grow variant="medium" paint={paint}>
        {destination.label}
      </AppText>
      <SchemeContext value="dark">
        <DestinationCount among={[destination]} />
      </SchemeContext>
    </Tappable>
  );
}

export function Sidebar(): ReactNode {
  const [styles, { member, lab }] = [useStyles(), useIdentity()];
  const { daily, setup, name } = menuFor[member.role];
  const width = sidebarWidth * useTextScale();
  const entryFor = (destination: Destination): ReactNode => (
    <Entry key={destination.path} destination={destination} />
  );
  return (
    <View role="navigation" aria-label="Main" style={[styles.sidebar, { width }]}>
      <SchemeContext value="dark">
        <Row style={styles.brand}>
          <BrandMark size={28} />
          <AppText variant="title" style={{ fontSize: 18 }}>
            Pontiva
          </AppText>
        </Row>
      </SchemeContext>
      <ScrollView contentContainerStyle={styles.entries}>
        {daily.map(entryFor)}
        {setup.length > 0 && (
          <AppText variant="overline" paint="onSidebar" style={styles.section}>
            Lab
          </AppText>
        )}
        {setup.map(entryFor)}
      </ScrollView>
      <Row style={styles.who}>
        <Avatar name={member.displayName} size={32} />
        <SchemeContext value="dark">
          <Column gap={0} grow>
            <AppText variant="strong" numberOfLines={1}>
              {lab.name}
            </AppText>
            <AppText variant="caption" paint="onSidebar" numberOfLines={1}>
              {member.displayName} · {name}
            </AppText>
          </Column>
        </SchemeContext>
      </Row>
    </View>
  );
}
