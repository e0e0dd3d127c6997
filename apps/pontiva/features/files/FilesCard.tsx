import { mayRemoveFile } from '@pontiva/domain/file-removal';
import { useDetachFile } from '@pontiva/queries/files';
import type { Attachment, Order } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { IconButton } from '@/components/ui/Button';
import { askFirst } from '@/lib/feedback';
import { useIdentity } from '@/lib/login/state';
import { FileList } from './FileList';
import { FilesFrame } from './FilesFrame';
import { TransferRow } from './TransferRow';
import { attachToOrder, useTransfers } from './transfers';

function RemoveFileButton({ file: { id, name } }: { file: Attachment }): ReactNode {
  const removal = useDetachFile();
  async function remove(): Promise<void> {
    const agreed = await askFirst({
      title: 'Remove this file?',
      text: `${name} will be gone for both the lab and the clinic.`,
      yes: 'Remove',
      no: 'Keep it',
      destructive: true,
    });
    if (agreed) removal.mutate({ id });
  }
  return (
    <IconButton
      label={`Remove ${name}`}
      icon="trash-outline"
      size={20}
      paint="softInk"
      disabled={removal.isPending}
      onPress={remove}
    />
  );
}

export function FilesCard({ order }: { order: Order }): ReactNode {
  const { role } = useIdentity().member;
  const transfers = useTransfers(
    useShallow(({ all }) => all.filter(({ file }) => file.orderId === order.id)),
  );
  return (
    <FilesFrame
      empty={order.attachments.length + transfers.length === 0}
      onFiles={(files) => attachToOrder(order.id, files)}
    >
      <FileList
        files={order.attachments}
        orderId={order.id}
        actionsFor={(file) =>
          mayRemoveFile(role, file, order.status) && <RemoveFileButton file={file} />
        }
      />
      {transfers.map((transfer) => (
        <TransferRow key={transfer.file.key} transfer={transfer} />
      ))}
    </FilesFrame>
  );
}
