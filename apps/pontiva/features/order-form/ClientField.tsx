import { useState, type ReactNode } from 'react';
import { FormPicker } from '@/components/form/fields';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { textStyles } from '@/constants/tokens';
import { useIdentity } from '@/lib/login/state';
import { useIsWide } from '@/lib/theme';
import { ClientSheet } from '../clients/ClientSheet';
import { useClientChoices } from '../clients/use-client-choices';
import type { OrderFormState } from './order-values';
import type { PricingBasis } from './use-priced-lines';

const belowLabel = { marginTop: textStyles.label.lineHeight + 4 };

export function ClientField({
  form,
  clientId,
  edited,
}: PricingBasis & { form: OrderFormState }): ReactNode {
  const [wide, isAdmin] = [useIsWide(), useIdentity().member.role === 'admin'];
  const [adding, setAdding] = useState(false);
  const [active, every] = [useClientChoices(), useClientChoices({ archivedToo: true })];
  const chosenIsArchived = Boolean(clientId) && !active.some(({ value }) => value === clientId);
  const changed = edited !== undefined && edited.clientId !== clientId;
  return (
    <Row align="flex-start" style={wide && { flex: 2 }}>
      <FormPicker
        grow
        form={form}
        name="clientId"
        label="Client"
        choices={chosenIsArchived ? every : active}
        disabled={edited && !isAdmin}
        hint={
          changed ? 'The lines will be repriced, and earlier comments become internal.' : undefined
        }
      />
      {isAdmin && (
        <IconButton
          outlined
          label="Add client"
          icon="add"
          paint="brand"
          style={belowLabel}
          onPress={() => setAdding(true)}
        />
      )}
      {adding && (
        <ClientSheet
          onClose={() => setAdding(false)}
          onSaved={({ id }) =>
            form.setValue('clientId', id, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </Row>
  );
}
