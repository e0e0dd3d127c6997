import { stepInto } from '@pontiva/domain/board';
import type { OrderSummary } from '@pontiva/queries/models';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Draggable } from '@/components/drag/Draggable';
import { IconButton } from '@/components/ui/Button';
import { Tappable } from '@/components/ui/Tappable';
import { corner } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';
import { openOrder } from '../orders/open-order';
import { CardFace } from './CardFace';
import type { CardGrip } from './use-card-drag';

export interface CardActions {
  grip: CardGrip;
  onChooseStage: (orderId: string) => void;
}

const useStyles = themedStyles((palette) => ({
  place: { paddingBottom: 8 },
  lifted: { opacity: 0.35 },
  card: { borderRadius: corner.field, backgroundColor: palette.card, outlineOffset: -2 },
  mover: { position: 'absolute', right: 0, bottom: 10, outlineOffset: -4 },
}));

export const LaneCard = memo(function LaneCard({
  order,
  lifted,
  grip,
  onChooseStage,
}: CardActions & { order: OrderSummary; lifted: boolean }): ReactNode {
  const styles = useStyles();
  const movable = [...order.route, 'ready'].some((column) => stepInto(order, column));
  return (
    <View style={[styles.place, lifted && styles.lifted]}>
      <Draggable
        afterLongPress
        disabled={!movable}
        onLift={(grasp) => grip.lift(order, grasp)}
        onCarry={grip.carry}
        onRelease={grip.release}
      >
        <Tappable style={styles.card} onPress={() => openOrder(order)}>
          <CardFace order={order} cornerTaken={movable} />
        </Tappable>
      </Draggable>
      {movable && (
        <IconButton
          label={`Move #${order.number} to…`}
          icon="swap-horizontal"
          size={18}
          paint="softInk"
          style={styles.mover}
          onPress={() => onChooseStage(order.id)}
        />
      )}
    </View>
  );
});
