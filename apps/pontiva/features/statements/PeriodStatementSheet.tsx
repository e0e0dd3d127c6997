import type { Day } from '@pontiva/domain/calendar';
import { monthAround } from '@pontiva/domain/periods';
import { useState, type ReactNode } from 'react';
import { PeriodChooser } from '../reports/PeriodChooser';
import { StatementSheet } from './StatementSheet';

interface PeriodStatementOptions {
  clientId: string;
  /** A day of the month that it opens on. */
  around: Day;
  onClose: () => void;
}

/** A client's statement for any period. */
export function PeriodStatementSheet({
  clientId,
  around,
  onClose,
}: PeriodStatementOptions): ReactNode {
  const [period, setPeriod] = useState(monthAround(around));
  return (
    <StatementSheet clientId={clientId} period={period} onClose={onClose}>
      <PeriodChooser period={period} onChange={setPeriod} />
    </StatementSheet>
  );
}
