import { newRecordId } from '@pontiva/database/columns';
import { folded } from '@pontiva/domain/folding';
import { clientsLayout } from '../layouts/clients';
import type { Writes } from '../storing';
import { differs } from './comparing';
import { byName, firstOnly, type Planning } from './planning';

export function planClients(planning: Planning): Writes {
  const known = byName(planning.held.clients, (client) => client.clinicName);
  const isFirst = firstOnly(planning, 'clinicName', 'clinic');
  const clients = planning.records(clientsLayout).flatMap((line) => {
    const { clinicName: name, ...given } = line.values;
    if (!isFirst(line, folded(name))) return [];
    const before = known(name);
    const { id, clinicName } = before ?? { id: newRecordId(), clinicName: name };
    return differs(planning, line, { title: clinicName, before, given })
      ? [{ ...given, id, clinicName }]
      : [];
  });
  return { clients };
}
