import * as api from '@pontiva/contract/operations/scanner';
import { addIntakeKey } from '@pontiva/queries/scanner';
import { useState, type ReactNode } from 'react';
import { FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { atBoxEnd, TextBox } from '@/components/ui/TextBox';
import { copyAndSay } from '@/lib/clipboard';
import { apiRoot } from '@/lib/requests';

function TextToCopy({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <TextBox
      readOnly
      selectTextOnFocus
      label={label}
      value={text}
      trailing={
        <IconButton
          label={`Copy the ${label.toLowerCase()}`}
          icon="copy-outline"
          paint="brand"
          size={18}
          style={atBoxEnd}
          onPress={() => copyAndSay(text, `${label} copied.`)}
        />
      }
    />
  );
}

export function IntakeKeySheet({ onClose }: { onClose: () => void }): ReactNode {
  const [secret, setSecret] = useState<string>();
  const form = useApiForm({
    schema: api.addIntakeKey.body,
    defaultValues: { name: '' },
    send: (values) => addIntakeKey(values),
    onDone: ({ key }) => setSecret(key),
  });
  if (!secret)
    return (
      <SheetForm form={form} title="New intake key" submitLabel="Make key" onClose={onClose}>
        <FormText
          form={form}
          name="name"
          label="Program"
          hint="So that you know later which key to revoke."
          autoFocus
        />
      </SheetForm>
    );
  return (
    <Sheet
      title="Your intake key"
      onClose={onClose}
      footer={<Button grow label="Done" onPress={onClose} />}
    >
      <Notice text="Copy the key now. It is not shown again." />
      <TextToCopy label="Key" text={secret} />
      <TextToCopy label="Address" text={`${apiRoot()}/scans`} />
      <AppText selectable paint="softInk">
        The program posts a multipart form with externalId, scannerClinicId, patientRef and files,
        and sends the key as its bearer token.
      </AppText>
    </Sheet>
  );
}
