import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Meter } from '@/components/ui/Progress';
import { useIsOnline } from '@/lib/connection';
import { sizeInWords } from '@/lib/format';
import { FileLine } from './FileLine';
import { dropTransfer, retryTransfer, type Transfer } from './transfers';

function TransferState({ transfer: { file, state } }: { transfer: Transfer }): ReactNode {
  const online = useIsOnline();
  if ('reason' in state)
    return (
      <AppText role="alert" variant="caption" paint="alarm">
        {state.reason}
      </AppText>
    );
  if (state.name === 'waiting')
    return (
      <AppText variant="caption" paint="softInk">
        {online ? 'Waiting' : 'Uploads when you reconnect.'}
      </AppText>
    );
  return (
    <Column gap={4}>
      <AppText variant="caption" paint="softInk">
        {`${sizeInWords(file.sizeBytes * state.share)} of ${sizeInWords(file.sizeBytes)}`}
      </AppText>
      <Meter label={`Uploading ${file.name}`} share={state.share} />
    </Column>
  );
}

export function TransferRow({ transfer }: { transfer: Transfer }): ReactNode {
  const { file, state } = transfer;
  return (
    <FileLine file={file} detail={<TransferState transfer={transfer} />}>
      {state.name === 'failed' && (
        <IconButton
          label={`Retry ${file.name}`}
          icon="refresh"
          size={20}
          paint="brand"
          onPress={() => retryTransfer(transfer)}
        />
      )}
      <IconButton
        label={`Cancel ${file.name}`}
        icon="close"
        size={20}
        paint="softInk"
        onPress={() => dropTransfer(transfer)}
      />
    </FileLine>
  );
}
