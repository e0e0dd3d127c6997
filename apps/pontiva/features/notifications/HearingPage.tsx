import { reminderHour, reminderKinds } from '@pontiva/domain/hearing';
import type { EditHearingBody, Hearing } from '@pontiva/queries/models';
import {
  getReadHearingQueryKey,
  useEditHearing,
  useReadHearing,
} from '@pontiva/queries/notifications';
import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Loaded } from '@/components/ui/Placeholder';
import { OnOff } from '@/components/ui/Toggles';
import { queryCache } from '@/lib/cache/client';
import { ChannelsCard } from './ChannelsCard';
import { usePushEnrolment } from './use-push-enrolment';

function withChanges(
  hearing: Hearing,
  { everyMove = hearing.everyMove, kinds = [] }: EditHearingBody,
): Hearing {
  return {
    ...hearing,
    everyMove,
    kinds: hearing.kinds.map((kind) => ({
      ...kind,
      ...kinds.find(({ type }) => type === kind.type),
    })),
  };
}

function Obstacles({ hearing }: { hearing: Hearing }): ReactNode {
  const enrolment = usePushEnrolment(hearing);
  return (
    <>
      {!hearing.available.push && (
        <Notice
          tone="quiet"
          text="Push is not set up on this server, so a closed app shows no alerts."
        />
      )}
      {!hearing.available.mail && <Notice tone="quiet" text="Mail is not set up on this server." />}
      {enrolment.data === false && (
        <Notice
          icon="notifications-off-outline"
          text="This device gets no push. Allow notifications for Pontiva in its settings."
          action={
            <Button kind="plain" label="Try again" onPress={() => void enrolment.refetch()} />
          }
        />
      )}
    </>
  );
}

function Switches({ saved }: { saved: Hearing }): ReactNode {
  const saving = useEditHearing({
    mutation: {
      scope: { id: 'hearing' },
      meta: { updatesCache: true },
      onSuccess: (hearing) => queryCache.setQueryData(getReadHearingQueryKey(), hearing),
    },
  });
  const { available, kinds, everyMove } = saving.isPending
    ? withChanges(saved, saving.variables.data)
    : saved;
  const card = (title: string, reminders: boolean, note?: ReactNode): ReactNode => (
    <ChannelsCard
      title={title}
      available={available}
      kinds={kinds.filter(({ type }) => reminderKinds.includes(type) === reminders)}
      onChange={(changed) => saving.mutate({ data: { kinds: [changed] } })}
    >
      {note}
    </ChannelsCard>
  );
  return (
    <>
      {card('As it happens', false)}
      {card(
        'Each morning',
        true,
        <AppText variant="caption" paint="softInk">
          {`These come together in one message, at ${reminderHour}:00 lab time.`}
        </AppText>,
      )}
      {everyMove !== undefined && (
        <Card>
          <OnOff
            label="Every stage change"
            hint="Otherwise you hear of them only on orders that are assigned to you."
            value={everyMove}
            onChange={(wanted) => saving.mutate({ data: { everyMove: wanted } })}
          />
        </Card>
      )}
    </>
  );
}

export function HearingPage(): ReactNode {
  const reading = useReadHearing();
  return (
    <Page
      title="Notification settings"
      subtitle="Everything is also listed under the bell."
      parent="/settings"
      narrow
    >
      <Loaded query={reading}>
        {(hearing) => (
          <>
            <Obstacles hearing={hearing} />
            <Switches saved={hearing} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
