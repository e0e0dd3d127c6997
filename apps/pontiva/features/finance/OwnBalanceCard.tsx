import { isAboveZero } from '@pontiva/domain/money';
import type { ClientBalance } from '@pontiva/queries/models';
import { useReadBalance } from '@pontiva/queries/payments';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { FittedFigure } from '@/components/ui/FittedFigure';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { corner, gutter } from '@/constants/tokens';
import { counted, dotted, useFormats, type Formats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { themedStyles } from '@/lib/theme';

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: gutter,
    borderRadius: corner.card,
    backgroundColor: palette.brand,
  },
}));

function standingInWords(account: ClientBalance, { money, day }: Formats): string {
  const { unpaidInvoices, earliestDueDate, overdue, credit } = account;
  const owed = earliestDueDate
    ? [
        counted(unpaidInvoices, 'open invoice'),
        isAboveZero(overdue) ? `${money(overdue)} overdue` : `next due ${day(earliestDueDate)}`,
      ]
    : ['No open invoices'];
  return dotted(...owed, isAboveZero(credit) && `${money(credit)} credit`);
}

/** A client user's balance, which leads to their invoices. */
export function OwnBalanceCard(): ReactNode {
  const [styles, formats] = [useStyles(), useFormats()];
  const { data, isLoading } = useReadBalance(useIdentity().member.clientId ?? '');
  const unknown = isLoading ? 'Loading' : 'It could not be loaded just now';
  return (
    <Tappable style={styles.card} onPress={() => router.push('/invoices')}>
      <Column gap={2} grow>
        <AppText variant="label" paint="onBrand">
          Balance
        </AppText>
        <FittedFigure paint="onBrand" text={data ? formats.money(data.balance) : '–'} />
        <AppText variant="caption" paint="onBrand">
          {data ? standingInWords(data, formats) : unknown}
        </AppText>
      </Column>
      <Icon name="chevron-forward" paint="onBrand" />
    </Tappable>
  );
}
