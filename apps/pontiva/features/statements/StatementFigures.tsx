import { isAboveZero, type Money } from '@pontiva/domain/money';
import { statedInWords } from '@pontiva/domain/statements';
import type { AccountStatement, StatedMovement } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { AppText, Heading } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { ItemRow } from '@/components/ui/Rows';
import { gutter } from '@/constants/tokens';
import { counted, dotted, useFormats } from '@/lib/format';
import { useTextScale } from '@/lib/text-size';
import { themedStyles } from '@/lib/theme';

const mostLinesShown = 100;
const narrowestBand = 88;

const useStyles = themedStyles((palette) => ({
  balance: { backgroundColor: palette.inset, paddingHorizontal: gutter, paddingVertical: 12 },
}));

function BalanceLine({ label, amount }: { label: string; amount: Money }): ReactNode {
  return (
    <Row role="group" aria-label={label} style={useStyles().balance}>
      <AppText grow variant="strong">
        {label}
      </AppText>
      <Amount value={amount} />
    </Row>
  );
}

function StatedRow({ line }: { line: StatedMovement }): ReactNode {
  const { title, details } = statedInWords(line);
  return (
    <ItemRow
      title={title}
      caption={dotted(useFormats().day(line.date), details)}
      trailing={
        <Amount
          variant="body"
          value={line.amount}
          paint={isAboveZero(line.amount) ? 'ink' : 'done'}
        />
      }
    />
  );
}

export function StatementFigures({ statement }: { statement: AccountStatement }): ReactNode {
  const [{ day }, scale] = [useFormats(), useTextScale()];
  const { opening, closing, lines, ageing, agedOn, credit } = statement;
  const bands = isAboveZero(credit) ? [...ageing, { name: 'Less credit', amount: credit }] : ageing;
  return (
    <>
      <Card flush>
        <BalanceLine label="Opening balance" amount={opening} />
        {lines.slice(0, mostLinesShown).map((line) => (
          <StatedRow key={line.id} line={line} />
        ))}
        {lines.length === 0 && <ItemRow title="No invoices or payments in this period" />}
        {lines.length > mostLinesShown && (
          <ItemRow
            title={`And ${counted(lines.length - mostLinesShown, 'more line')}`}
            caption="The PDF has them all."
          />
        )}
        <BalanceLine label="Closing balance" amount={closing} />
      </Card>
      <Heading level={3} variant="strong">
        Unpaid invoices by days past due, on {day(agedOn)}
      </Heading>
      <Row wrap gap={12}>
        {bands.map(({ name, amount }) => (
          <Column key={name} gap={0} align="flex-start" style={{ minWidth: narrowestBand * scale }}>
            <AppText variant="caption" paint="softInk">
              {name}
            </AppText>
            <Amount value={amount} paint={isAboveZero(amount) ? 'ink' : 'softInk'} />
          </Column>
        ))}
      </Row>
    </>
  );
}
