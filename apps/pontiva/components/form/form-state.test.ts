import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { clientDraft } from '@pontiva/contract/schemas/clients';
import { orderDraft } from '@pontiva/contract/schemas/order-inputs';
import { createFormControl } from 'react-hook-form';
import { expect, test } from 'vitest';
import { changedValues, errorWithoutField } from './form-state';

test('an edit holds only what was changed, as the schema read it', () => {
  const atFirst = { clinicName: 'North', phone: '555', creditLimit: '900.00', termsDays: 30 };
  const typed = { ...atFirst, clinicName: ' South ', phone: '' };
  expect(changedValues(clientDraft.parse(typed), typed, atFirst)).toEqual({
    clinicName: 'South',
    phone: null,
  });
});

test('a list counts as changed by its items and their order', () => {
  const typed = { kept: [1, 2], turned: [2, 1] };
  expect(changedValues(typed, typed, { kept: [1, 2], turned: [1, 2] })).toEqual({ turned: [2, 1] });
});

test.each([
  { fields: ['patientRef', 'lines.0.serviceId'], told: undefined },
  { fields: ['patientRef'], told: 'Choose a service.' },
])('an error is told apart only when no field shows it: $fields', async ({ fields, told }) => {
  const form = createFormControl({
    resolver: standardSchemaResolver(orderDraft),
    defaultValues: { patientRef: '', lines: [{ serviceId: '', qty: 1 }] },
  });
  for (const name of fields) form.register(name);
  const errors = await new Promise((resolve, reject) => form.handleSubmit(reject, resolve)());
  expect(errorWithoutField(errors)).toBe(told);
});
