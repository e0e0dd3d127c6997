import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { corner, gutter } from '@/constants/tokens';
import { queryCache } from '@/lib/cache/client';
import { explain, isWithdrawn, problemOf } from '@/lib/problems';
import { useTextScale } from '@/lib/text-size';
import { themedStyles } from '@/lib/theme';
import { AppText, Heading } from './AppText';
import { Button } from './Button';
import { InFlushCard } from './Card';
import { Column, Row } from './Flex';
import { Icon, type Glyph } from './Icon';

export interface PlaceholderOptions {
  icon: Glyph;
  title: string;
  /** Says what to do next. */
  text?: string;
  action?: ReactNode;
}

const widest = 440;

const useStyles = themedStyles((palette) => ({
  frame: {
    paddingVertical: 40,
    paddingHorizontal: 16,
    width: '100%',
    alignSelf: 'center',
  },
  tile: {
    width: 56,
    height: 56,
    marginBottom: 4,
    borderRadius: corner.card,
    backgroundColor: palette.brandWash,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inset: { margin: gutter },
  bone: { height: 64, borderRadius: corner.card, backgroundColor: palette.faintLine },
}));

/** Stands where there is nothing to show. */
export function Placeholder({ icon, title, text, action }: PlaceholderOptions): ReactNode {
  const [styles, maxWidth] = [useStyles(), widest * useTextScale()];
  return (
    <Column gap={8} align="center" style={[styles.frame, { maxWidth }]}>
      <View style={styles.tile}>
        <Icon name={icon} size={28} paint="brand" />
      </View>
      <Heading centred>{title}</Heading>
      {text ? (
        <AppText paint="softInk" centred>
          {text}
        </AppText>
      ) : null}
      {action ? (
        <Row wrap justify="center" style={{ marginTop: 8 }}>
          {action}
        </Row>
      ) : null}
    </Column>
  );
}

export function NotAllowed({ action }: Pick<PlaceholderOptions, 'action'>): ReactNode {
  return (
    <Placeholder
      icon="lock-closed-outline"
      title="Not allowed"
      text="Your role doesn't include this. Ask the lab's admin if you need it."
      action={action}
    />
  );
}

export interface Reading<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** With every other failed read on the screen, such as a list's totals. */
function readAgain(query: Reading<unknown>): void {
  void query.refetch();
  void queryCache.refetchQueries({
    type: 'active',
    fetchStatus: 'idle',
    predicate: ({ state }) => state.status === 'error',
  });
}

/** Why a read has nothing to show yet: loading, offline, forbidden, missing or failed. */
export function Unloaded({ query }: { query: Reading<unknown> }): ReactNode {
  const [styles, flush] = [useStyles(), use(InFlushCard)];
  const status = problemOf(query.error)?.status;
  if (status === 403) return <NotAllowed />;
  if (status === 404)
    return <Placeholder icon="search-outline" title="Not found" text={explain(query.error)} />;
  if (query.isPaused)
    return (
      <Placeholder
        icon="cloud-offline-outline"
        title="Not saved on this device"
        text="It will load when you reconnect."
      />
    );
  if (query.error) {
    return (
      <Placeholder
        icon="alert-circle-outline"
        title="This could not be loaded"
        text={explain(query.error)}
        action={<Button kind="outlined" label="Try again" onPress={() => readAgain(query)} />}
      />
    );
  }
  return (
    <Column role="progressbar" aria-label="Loading" style={flush && styles.inset}>
      {(flush ? [1] : [1, 0.7, 0.4]).map((opacity) => (
        <View key={opacity} style={[styles.bone, { opacity }]} />
      ))}
    </Column>
  );
}

/** Shows its children once the read has data, and until then says why not. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Reading<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  return query.data === undefined || isWithdrawn(query) ? (
    <Unloaded query={query} />
  ) : (
    children(query.data)
  );
}
