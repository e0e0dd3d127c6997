import { hourMs } from '@pontiva/domain/calendar';
import type { BoardColumn, OrderSummary } from '@pontiva/queries/models';
import { FlashList } from '@shopify/flash-list';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { ListCell } from '@/components/ui/ListCell';
import { corner } from '@/constants/tokens';
import { spanInWords } from '@/lib/format';
import { themedStyles } from '@/lib/theme';
import { LaneCard, type CardActions } from './LaneCard';

/** How a lane meets the card that is being carried. It "takes" one that would land in it now. */
export type Welcome = 'none' | 'refuses' | 'accepts' | 'takes';

interface LaneOptions extends CardActions {
  column: BoardColumn;
  orders: OrderSummary[];
  width: number;
  filled: boolean;
  welcome: Welcome;
  liftedId: string | undefined;
  onEndReached: () => void;
}

export const lanePadding = 8;

const useStyles = themedStyles((palette) => ({
  lane: { backgroundColor: palette.well, borderRadius: corner.card, overflow: 'hidden' },
  none: {},
  refuses: { opacity: 0.4 },
  accepts: { boxShadow: `inset 0 0 0 1px ${palette.brandSoft}` },
  takes: { backgroundColor: palette.brandWash },
  head: { minHeight: 40, paddingTop: 4, paddingHorizontal: 12 },
  count: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    marginRight: 'auto',
    borderRadius: corner.pill,
    backgroundColor: palette.card,
  },
  slot: {
    minHeight: 116,
    padding: 12,
    marginHorizontal: lanePadding,
    marginBottom: 8,
    justifyContent: 'center',
    borderRadius: corner.field,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.brand,
  },
  cards: { paddingHorizontal: lanePadding, paddingTop: 4 },
  empty: { paddingVertical: 24 },
}));

export const Lane = memo(function Lane({
  column: { name, unlisted, averageHours },
  orders,
  width,
  filled,
  welcome,
  liftedId,
  onEndReached,
  ...actions
}: LaneOptions): ReactNode {
  const styles = useStyles();
  return (
    <View role="region" aria-label={name} style={[styles.lane, styles[welcome], { width }]}>
      <Row style={styles.head}>
        <Heading variant="strong" numberOfLines={1}>
          {name}
        </Heading>
        <View style={styles.count}>
          <AppText variant="label">{(orders.length + unlisted).toLocaleString()}</AppText>
        </View>
        {averageHours !== null && (
          <AppText variant="caption" paint="quiet" numeric>
            avg {spanInWords(averageHours * hourMs)}
          </AppText>
        )}
      </Row>
      {welcome === 'takes' && (
        <View style={styles.slot}>
          <AppText variant="strong" paint="brand" centred>
            Drop in {name}
          </AppText>
        </View>
      )}
      {filled && (
        <FlashList
          data={orders}
          CellRendererComponent={ListCell}
          keyExtractor={(order) => order.id}
          contentContainerStyle={styles.cards}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={unlisted > 0 ? onEndReached : undefined}
          onEndReachedThreshold={1}
          renderItem={({ item }) => (
            <LaneCard order={item} lifted={item.id === liftedId} {...actions} />
          )}
          ListFooterComponent={
            unlisted > 0 ? (
              <Button
                kind="plain"
                label={`${unlisted.toLocaleString()} more`}
                onPress={onEndReached}
              />
            ) : null
          }
          ListEmptyComponent={
            welcome === 'takes' || unlisted > 0 ? null : (
              <AppText variant="caption" paint="quiet" centred style={styles.empty}>
                No orders
              </AppText>
            )
          }
        />
      )}
    </View>
  );
});
