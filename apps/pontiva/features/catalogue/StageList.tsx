import type { Stage } from '@pontiva/queries/models';
import { arrangeStages, useDropStage } from '@pontiva/queries/stages';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ReorderList } from '@/components/drag/ReorderList';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Loaded, Placeholder } from '@/components/ui/Placeholder';
import { askFirst } from '@/lib/feedback';
import { counted, dotted } from '@/lib/format';
import { useIsPhone, useIsWide } from '@/lib/theme';
import { useStaffChoices } from '../team/use-staff-choices';
import { useServices, useStages } from './use-catalogue';

interface StageListOptions {
  header: ReactNode;
  /** Without a stage, it asks for a new one. */
  onEdit: (stage?: Stage) => void;
}

export function StageList({ header, onEdit }: StageListOptions): ReactNode {
  const [stages, wide] = [useStages(), useIsWide()];
  // It stays pending until the list is read again, so the rows never jump back.
  const arranging = useMutation({
    scope: { id: 'stage order' },
    mutationFn: (arranged: Stage[]) => arrangeStages({ stageIds: arranged.map(({ id }) => id) }),
    onSuccess: () => stages.refetch(),
  });
  const none = (
    <Placeholder
      icon="albums-outline"
      title="No stages yet"
      text="Stages are the steps that work passes, such as Model, Design and Finishing."
      action={<Button label="Add a stage" onPress={() => onEdit()} />}
    />
  );
  return (
    <>
      {header}
      <Loaded query={stages}>
        {(saved) =>
          saved.length === 0 ? (
            none
          ) : (
            <Column style={wide && { maxWidth: 752 }}>
              <AppText paint="softInk">
                The board shows the stages in this order. Each service picks the ones that it
                passes.
              </AppText>
              <Card style={{ padding: 4 }}>
                <ReorderList
                  items={arranging.isPending ? arranging.variables : saved}
                  keyOf={(stage) => stage.id}
                  nameOf={(stage) => stage.name}
                  onReorder={(arranged) => arranging.mutate(arranged)}
                  after={(stage) => <StageActions stage={stage} onEdit={() => onEdit(stage)} />}
                >
                  {(stage) => <StageWords stage={stage} />}
                </ReorderList>
              </Card>
            </Column>
          )
        }
      </Loaded>
    </>
  );
}

function StageWords({ stage }: { stage: Stage }): ReactNode {
  const phone = useIsPhone();
  const assignee = useStaffChoices().find(({ value }) => value === stage.defaultAssigneeId);
  const passing = useServices().data?.filter(
    ({ stageIds, archived }) => !archived && stageIds.includes(stage.id),
  );
  return (
    <Column grow gap={0} style={{ paddingVertical: 8 }}>
      <AppText variant="strong" numberOfLines={2}>
        {stage.name}
      </AppText>
      <AppText variant="caption" paint="softInk">
        {dotted(
          passing && counted(passing.length, 'service'),
          assignee && (phone ? assignee.label : `its orders go to ${assignee.label}`),
        )}
      </AppText>
    </Column>
  );
}

function StageActions({
  stage: { id, name },
  onEdit,
}: {
  stage: Stage;
  onEdit: () => void;
}): ReactNode {
  const dropping = useDropStage();
  async function drop(): Promise<void> {
    const text = 'It leaves every service and open order. Past timelines keep its name.';
    if (await askFirst({ title: `Delete ${name}?`, text, yes: 'Delete', destructive: true }))
      dropping.mutate({ id });
  }
  return (
    <ActionMenu
      label={`Actions for ${name}`}
      actions={[
        { label: 'Edit stage', icon: 'create-outline', onPress: onEdit },
        {
          label: 'Delete stage',
          icon: 'trash-outline',
          destructive: true,
          onPress: () => void drop(),
        },
      ]}
    />
  );
}
