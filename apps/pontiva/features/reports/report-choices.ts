import type { Period } from '@pontiva/domain/periods';
import type { ComponentType } from 'react';
import { RemakesReport, UnitsReport } from '../production/OutputReports';
import { OnTimeReport, TurnaroundReport } from '../production/TimelinessReports';
import { AgeReport } from './AgeReport';
import { CashReport } from './CashReport';
import type { PeriodPreset } from './period-presets';
import { ClientRevenueReport, ServiceRevenueReport } from './RevenueReports';

interface ReportChoice {
  /** Its name under /api/reports, and in the screen's address. */
  value: string;
  label: string;
  usualPeriod: PeriodPreset;
  Figures: ComponentType<{ period: Period }>;
}

export const moneyReports: [ReportChoice, ...ReportChoice[]] = [
  {
    value: 'revenue-by-service',
    label: 'Revenue by service',
    usualPeriod: 'Last 30 days',
    Figures: ServiceRevenueReport,
  },
  {
    value: 'revenue-by-client',
    label: 'Revenue by client',
    usualPeriod: 'Last 30 days',
    Figures: ClientRevenueReport,
  },
  {
    value: 'receivables-by-age',
    label: 'Receivables by age',
    usualPeriod: 'Last 30 days',
    Figures: AgeReport,
  },
  {
    value: 'cash-by-month',
    label: 'Cash by month',
    usualPeriod: 'Last 12 months',
    Figures: CashReport,
  },
];

export const productionReports: [ReportChoice, ...ReportChoice[]] = [
  {
    value: 'on-time-by-month',
    label: 'On time',
    usualPeriod: 'Last 12 months',
    Figures: OnTimeReport,
  },
  {
    value: 'turnaround-by-service',
    label: 'Turnaround',
    usualPeriod: 'Last 12 months',
    Figures: TurnaroundReport,
  },
  {
    value: 'units-by-technician',
    label: 'Units',
    usualPeriod: 'Last 30 days',
    Figures: UnitsReport,
  },
  {
    value: 'remakes-by-client',
    label: 'Remakes',
    usualPeriod: 'Last 12 months',
    Figures: RemakesReport,
  },
];

export const reportChoices = [...moneyReports, ...productionReports] as const;
