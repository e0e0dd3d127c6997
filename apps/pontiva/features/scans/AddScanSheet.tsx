import { scanDraft } from '@pontiva/contract/schemas/scans';
import type { ScanReceipt } from '@pontiva/queries/models';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Meter } from '@/components/ui/Progress';
import { flashToast } from '@/lib/feedback';
import type { LocalFile } from '@/lib/files/local-file';
import { sendFiles } from '@/lib/files/send';
import { DraftFiles } from '../files/DraftFiles';
import { ClientField } from '../order-form/ClientField';
import { openScan } from './scan-rows';

interface AddScanSheetOptions {
  files: LocalFile[];
  onChange: (files: LocalFile[]) => void;
  onClose: () => void;
}

const droppedScan = scanDraft
  .pick({ clientId: true, patientRef: true })
  .required({ clientId: true });

export function AddScanSheet({ files, onChange, onClose }: AddScanSheetOptions): ReactNode {
  const [sent, setSent] = useState(0);
  const upload = useRef<AbortController>(null);
  useEffect(() => () => upload.current?.abort(), []);
  const form = useApiForm({
    schema: droppedScan,
    defaultValues: { clientId: '', patientRef: '' },
    send: ({ clientId, patientRef }) => {
      upload.current = new AbortController();
      const fields = { clientId, patientRef: patientRef ?? undefined };
      return sendFiles<ScanReceipt>({
        path: '/scans',
        field: 'files',
        files,
        fields,
        onProgress: setSent,
        signal: upload.current.signal,
      });
    },
    onDone: (scan) => {
      flashToast({
        text: scan.repeated
          ? 'You have this scan already, so nothing was added.'
          : `The scan is now order #${scan.orderNumber}.`,
      });
      onClose();
      openScan(scan);
    },
  });
  return (
    <SheetForm form={form} title="Add a scan" submitLabel="Add scan" onClose={onClose}>
      <ClientField control={form.control} name="clientId" />
      <FormText
        form={form}
        name="patientRef"
        label="Patient reference"
        hint="A code, not a name."
        autoCorrect={false}
      />
      {form.sending && <Meter label="Sending the scan" share={sent} />}
      <DraftFiles files={files} onChange={onChange} />
    </SheetForm>
  );
}
