import type { IncomingScan } from '@pontiva/queries/models';
import { useRestoreScan } from '@pontiva/queries/scans';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { AttachInstead } from './AttachInstead';
import { ScanFrame } from './ScanFrame';

export function ConvertedScan({ scan }: { scan: IncomingScan }): ReactNode {
  const { orderId, orderNumber, clientId, needsDetails } = scan;
  return (
    <ScanFrame
      scan={scan}
      footer={
        <>
          <Button
            grow
            kind={needsDetails ? 'outlined' : 'primary'}
            label="Open the order"
            onPress={() => router.push(`/orders/${orderId}`)}
          />
          {needsDetails && (
            <Button
              grow
              label="Add details"
              onPress={() => router.push(`/orders/${orderId}/edit`)}
            />
          )}
        </>
      }
    >
      {needsDetails ? (
        <Notice
          text={`This scan is order #${orderNumber}, which can start once it has a service.`}
        />
      ) : (
        <Notice
          tone="done"
          icon="checkmark-circle"
          text={`This scan is on order #${orderNumber}.`}
        />
      )}
      {needsDetails && clientId && <AttachInstead scan={scan} clientId={clientId} />}
    </ScanFrame>
  );
}

export function DiscardedScan({ scan }: { scan: IncomingScan }): ReactNode {
  const restore = useRestoreScan();
  return (
    <ScanFrame
      scan={scan}
      footer={
        <Button
          grow
          icon="arrow-undo-outline"
          label="Restore"
          busy={restore.isPending}
          onPress={() => restore.mutate({ id: scan.id })}
        />
      }
    >
      <Notice
        tone="open"
        text="This scan is discarded. It stays out of the inbox even if it is sent again."
      />
    </ScanFrame>
  );
}
