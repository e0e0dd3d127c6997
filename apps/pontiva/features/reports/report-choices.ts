import type { Period } from '@pontiva/domain/periods';
import type { ComponentType } from 'react';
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

export const reportChoices: [ReportChoice, ...ReportChoice[]] = [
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
