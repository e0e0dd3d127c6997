import * as api from '@pontiva/contract/operations/production';
import { remakesPerClient, unitsPerTechnician } from '../features/production/output';
import { onTimePerMonth, turnaroundPerService } from '../features/production/timeliness';
import { jsonOrCsv } from '../features/reports/json-or-csv';
import { read, type Route } from '../http/route';

export const routes: Route[] = [
  read(
    api.reportOnTime,
    jsonOrCsv('on-time-by-month', onTimePerMonth, {
      Month: (row) => row.month,
      'Orders finished': (row) => row.finished,
      'On time': (row) => row.onTime,
      'On time %': (row) => row.onTimePercent,
    }),
  ),
  read(
    api.reportTurnaround,
    jsonOrCsv('turnaround-by-service', turnaroundPerService, {
      Service: (row) => row.name,
      'Orders finished': (row) => row.finished,
      'Average working days': (row) => row.averageDays,
      'Lead time': (row) => row.leadDays,
      'On time %': (row) => row.onTimePercent,
    }),
  ),
  read(
    api.reportUnits,
    jsonOrCsv('units-by-technician', unitsPerTechnician, {
      Technician: (row) => row.memberName,
      Stage: (row) => row.stageName,
      Units: (row) => row.units,
    }),
  ),
  read(
    api.reportRemakes,
    jsonOrCsv('remakes-by-client', remakesPerClient, {
      Client: (row) => row.clientName,
      Reason: (row) => row.reason,
      Remakes: (row) => row.remakes,
      "Lab's fault": (row) => row.labFault,
      "Clinic's fault": (row) => row.clinicFault,
    }),
  ),
];
