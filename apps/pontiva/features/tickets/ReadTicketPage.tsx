import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { Picker } from '@/components/ui/Picker';
import { Segments } from '@/components/ui/Segments';
import { flashToast } from '@/lib/feedback';
import { useUrlValues } from '@/lib/navigation';
import { useStages } from '../catalogue/use-catalogue';
import { BatchCard } from './BatchCard';
import type { Finding } from './find-order';
import { TicketReaders } from './TicketReaders';
import { useBatch } from './use-batch';

const modes = [
  { value: 'open', label: 'Open', effect: 'A ticket opens its order' },
  {
    value: 'advance',
    label: 'Next stage',
    effect: 'Each ticket moves its order to the next stage',
  },
  { value: 'move', label: 'Chosen stage', effect: 'Each ticket puts its order in one stage' },
] as const;

const sayFailure = (text: string): void => flashToast({ text, failed: true, topic: 'ticket' });

export function ReadTicketPage(): ReactNode {
  const [chosen, choose] = useUrlValues<'mode' | 'stageId'>();
  const [stages, batch] = [useStages().data ?? [], useBatch()];
  const mode = modes.find(({ value }) => value === chosen.mode) ?? modes[0];
  const stageId = stages.find(({ id }) => id === chosen.stageId)?.id;

  function onFound(finding: Finding): void {
    if (typeof finding === 'string') sayFailure(finding);
    else if (mode.value === 'open') router.navigate(`/orders/${finding.id}`);
    else if (mode.value === 'advance') batch.add(finding, { kind: 'advance' });
    else if (stageId) batch.add(finding, { kind: 'move', stageId });
    else sayFailure('Choose a stage, then read the ticket again.');
  }

  return (
    <Page narrow title="Read a ticket" subtitle={mode.effect} parent="/">
      <Segments
        label="What a ticket does"
        choices={modes}
        value={mode.value}
        onChange={(next) => choose({ mode: next })}
      />
      {mode.value === 'move' && (
        <Picker
          label="Stage"
          choices={stages.map(({ id, name }) => ({ value: id, label: name }))}
          value={stageId}
          onChange={(next) => choose({ stageId: next })}
        />
      )}
      <TicketReaders onFound={onFound} />
      {(mode.value !== 'open' || batch.tickets.length > 0) && <BatchCard {...batch} />}
    </Page>
  );
}
