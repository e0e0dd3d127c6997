import type { Service, Stage } from '@pontiva/queries/models';
import { useState, type ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { AddButton } from '@/components/ui/AddButton';
import { Segments } from '@/components/ui/Segments';
import { useUrlValues } from '@/lib/navigation';
import { useIsPhone, useIsWide } from '@/lib/theme';
import { importAction } from '../imports/ImportButton';
import { PriceRiseSheet } from './PriceRiseSheet';
import { ServiceList } from './ServiceList';
import { ServiceSheet } from './ServiceSheet';
import { StageList } from './StageList';
import { StageSheet } from './StageSheet';
import { useStarterCatalogue } from './use-starter-catalogue';

const tabs = [
  { value: 'services', label: 'Services' },
  { value: 'stages', label: 'Stages' },
];

type OpenSheet =
  { about: 'service'; service?: Service } | { about: 'stage'; stage?: Stage } | { about: 'prices' };

export function ServicesPage(): ReactNode {
  const [{ tab }, setUrl] = useUrlValues<'tab'>();
  const [sheet, setSheet] = useState<OpenSheet>();
  const [wide, phone, starter] = [useIsWide(), useIsPhone(), useStarterCatalogue()];
  const onStages = tab === 'stages';
  const close = (): void => setSheet(undefined);

  const switcher = (
    <Segments
      label="Show"
      choices={tabs}
      value={onStages ? 'stages' : 'services'}
      onChange={(next) => setUrl({ tab: next })}
    />
  );
  const actions = onStages ? (
    <AddButton label="Add stage" onPress={() => setSheet({ about: 'stage' })} />
  ) : (
    <>
      <AddButton label="Add service" onPress={() => setSheet({ about: 'service' })} />
      <ActionMenu
        outlined={wide}
        actions={[
          {
            label: 'Raise prices',
            icon: 'trending-up-outline',
            onPress: () => setSheet({ about: 'prices' }),
          },
          { label: 'Add common services', icon: 'albums-outline', onPress: starter.add },
          importAction('services', 'Import services'),
        ]}
      />
    </>
  );
  return (
    <Page title={phone ? 'Services' : 'Services and stages'} scrolls={onStages} actions={actions}>
      {onStages ? (
        <StageList header={switcher} onEdit={(stage) => setSheet({ about: 'stage', stage })} />
      ) : (
        <ServiceList
          header={switcher}
          onEdit={(service) => setSheet({ about: 'service', service })}
        />
      )}
      {sheet?.about === 'service' && <ServiceSheet service={sheet.service} onClose={close} />}
      {sheet?.about === 'stage' && <StageSheet stage={sheet.stage} onClose={close} />}
      {sheet?.about === 'prices' && <PriceRiseSheet onClose={close} />}
    </Page>
  );
}
