import { operation } from '../operation';
import { onTimeReport, remakesReport, turnaroundReport, unitsReport } from '../schemas/production';
import { reportCall } from '../schemas/reports';

export const reportOnTime = operation({
  ...reportCall,
  path: '/reports/on-time-by-month',
  summary: 'How many of the orders that became ready in each month were ready by their due date',
  result: onTimeReport,
});

export const reportTurnaround = operation({
  ...reportCall,
  path: '/reports/turnaround-by-service',
  summary: 'Working days from received to ready, for the orders that became ready in the range',
  result: turnaroundReport,
});

export const reportUnits = operation({
  ...reportCall,
  path: '/reports/units-by-technician',
  summary: 'The units that each member of staff finished in each stage',
  result: unitsReport,
});

export const reportRemakes = operation({
  ...reportCall,
  path: '/reports/remakes-by-client',
  summary: 'The remakes opened in the range, by client and reason',
  result: remakesReport,
});
