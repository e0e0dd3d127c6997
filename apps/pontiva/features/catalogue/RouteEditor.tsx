import { useState, type ReactNode } from 'react';
import { ReorderList } from '@/components/drag/ReorderList';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FieldFrame, useFieldStyles } from '@/components/ui/FieldFrame';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { StageSheet } from './StageSheet';
import { useStages } from './use-catalogue';

interface RouteEditorOptions {
  stageIds: string[];
  onChange: (stageIds: string[]) => void;
  hint: string;
  error: string | undefined;
}

/** A service's own stages, in its own order. */
export function RouteEditor({ stageIds, onChange, hint, error }: RouteEditorOptions): ReactNode {
  const [stages, field] = [useStages().data ?? [], useFieldStyles()];
  const [adding, setAdding] = useState(false);
  const passed = stageIds.flatMap((id) => stages.find((stage) => stage.id === id) ?? []);
  const plus = <Icon name="add" size={16} paint="brand" />;
  return (
    <FieldFrame label="Stages, in order" error={error} hint={hint}>
      {passed.length > 0 && (
        <Row style={[field.box, { paddingHorizontal: 0 }]}>
          <Column grow>
            <ReorderList
              items={passed}
              keyOf={(stage) => stage.id}
              nameOf={(stage) => stage.name}
              onReorder={(reordered) => onChange(reordered.map((stage) => stage.id))}
              after={(stage) => (
                <IconButton
                  label={`Remove ${stage.name}`}
                  icon="close"
                  size={18}
                  paint="softInk"
                  onPress={() => onChange(stageIds.filter((id) => id !== stage.id))}
                />
              )}
            >
              {(stage) => (
                <AppText variant="medium" numberOfLines={2}>
                  {stage.name}
                </AppText>
              )}
            </ReorderList>
          </Column>
        </Row>
      )}
      <Row wrap style={{ rowGap: 0 }}>
        {stages
          .filter((stage) => !passed.includes(stage))
          .map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              aria-label={`Add ${name}`}
              leading={plus}
              onPress={() => onChange([...stageIds, id])}
            />
          ))}
        <Chip label="New stage…" leading={plus} onPress={() => setAdding(true)} />
      </Row>
      {adding && (
        <StageSheet
          onClose={() => setAdding(false)}
          onSaved={({ id }) => onChange([...stageIds, id])}
        />
      )}
    </FieldFrame>
  );
}
