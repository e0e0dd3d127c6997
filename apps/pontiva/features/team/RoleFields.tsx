import type { Role } from '@pontiva/domain/vocabulary';
import type { ReactNode } from 'react';
import { useWatch, type FieldPath, type FieldValues } from 'react-hook-form';
import { FormPicker, FormSegments, type FormOfField } from '@/components/form/fields';
import { useClientChoices } from '../clients/use-client-choices';
import { roleInWords } from './role-words';

const reachOf: Record<Role, string> = {
  technician: 'Works on every order, and sees no prices or finance.',
  client: "Sends and follows one clinic's orders, and sees its invoices.",
  admin: 'Sees and changes everything, finance and the team included.',
};
const choices = (['technician', 'client', 'admin'] as const).map((role) => ({
  value: role,
  label: roleInWords({ role }),
}));

interface RoleFieldsOptions<Values extends FieldValues, Checked> {
  form: FormOfField<Values, Checked>;
  roleName: FieldPath<Values>;
  clientName: FieldPath<Values>;
}

export function RoleFields<Values extends FieldValues, Checked>({
  form,
  roleName,
  clientName,
}: RoleFieldsOptions<Values, Checked>): ReactNode {
  const role: Role = useWatch({ control: form.control, name: roleName });
  const clients = useClientChoices({ archivedToo: true });
  return (
    <>
      <FormSegments
        form={form}
        name={roleName}
        label="Role"
        choices={choices}
        hint={reachOf[role]}
      />
      {role === 'client' && (
        <FormPicker
          form={form}
          name={clientName}
          label="Client"
          choices={clients}
          hint={clients.length === 0 ? 'Add the clinic under Clients first.' : undefined}
        />
      )}
    </>
  );
}
