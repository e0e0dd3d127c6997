import * as api from '@pontiva/contract/operations/rework';
import { onOrder } from '../features/orders/acting';
import { wholeOrder } from '../features/orders/views';
import { remakesPerClient, unitsPerTechnician } from '../features/production/output';
import { onTimePerMonth, turnaroundPerService } from '../features/production/timeliness';
import { jsonOrCsv } from '../features/reports/json-or-csv';
import { declineRequest, remake, setCharge, takeRequest } from '../features/rework/remakes';
import { split } from '../features/rework/splitting';
import { sendToClinic, takeAnswer } from '../features/rework/try-ins';
import { read, write, type Route } from '../http/route';

export const routes: Route[] = [
  write(api.sendForTryIn, onOrder(sendToClinic)),
  write(api.answerTryIn, onOrder(takeAnswer)),
  write(api.splitOrder, onOrder(split)),
  write(api.remakeOrder, async (context, { params, body }) =>
    wholeOrder(context, (await remake(context, params.id, body)).id),
  ),
  write(api.chargeRemake, onOrder(setCharge)),
  write(api.askForRemake, (context, { params, body }) =>
    takeRequest(context, params.id, body.text),
  ),
  write(api.declineRemake, (context, { params, body }) =>
    declineRequest(context, params.id, body.text),
  ),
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
