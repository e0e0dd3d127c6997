import { folded } from '@pontiva/domain/folding';
import { noMoney } from '@pontiva/domain/money';
import type { Service } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ArchiveChips } from '@/components/ui/ArchiveChips';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FilterBar } from '@/components/ui/FilterBar';
import { Column, Row } from '@/components/ui/Flex';
import type { PlaceholderOptions } from '@/components/ui/Placeholder';
import { RecordList } from '@/components/ui/RecordList';
import { counted, useFormats } from '@/lib/format';
import { useUrlValues } from '@/lib/navigation';
import { NextStepNotice } from '../dashboard/NextStepNotice';
import { NamedAmount } from '../finance/NamedAmount';
import { ImportButton } from '../imports/ImportButton';
import { useServices, useStages } from './use-catalogue';
import { useStarterCatalogue } from './use-starter-catalogue';

interface ServiceListOptions {
  header: ReactNode;
  /** Without a service, it asks for a new one. */
  onEdit: (service?: Service) => void;
}

const noMatch: PlaceholderOptions = {
  icon: 'search-outline',
  title: 'Nothing matches',
  text: 'Try other words, or switch between archived and current services.',
};

export function ServiceList({ header, onEdit }: ServiceListOptions): ReactNode {
  const [services, stages, { money }, starter] = [
    useServices(),
    useStages(),
    useFormats(),
    useStarterCatalogue(),
  ];
  const [{ q, ...url }, setUrl] = useUrlValues<'q' | 'archived'>();
  const archived = Boolean(url.archived);
  const all = services.data ?? [];
  const matching = services.data?.filter(
    (service) => service.archived === archived && folded(service.name).includes(folded(q ?? '')),
  );

  const priceOf = ({ price = noMoney }: Service): string => money(price);
  const leadTimeOf = ({ leadDays }: Service): string => counted(leadDays, 'working day');
  const routeOf = ({ stageIds }: Service): string =>
    stageIds.map((id) => stages.data?.find((stage) => stage.id === id)?.name ?? '…').join(' › ') ||
    'No stages';

  const firstRun: PlaceholderOptions = {
    icon: 'construct-outline',
    title: 'What does your lab make?',
    text: 'Each service has a price, a lead time and the stages that it passes. Start with the common ones and adjust them, or add your own.',
    action: (
      <>
        <Button label="Start with common services" busy={starter.adding} onPress={starter.add} />
        <Button kind="outlined" label="Add a service" onPress={() => onEdit()} />
        <ImportButton kind="services" label="Import your price list" />
      </>
    ),
  };
  return (
    <RecordList
      query={{ ...services, data: matching }}
      keyOf={(service) => service.id}
      onOpen={onEdit}
      empty={all.length === 0 ? firstRun : noMatch}
      header={
        <>
          {header}
          <NextStepNotice after="service" />
          {all.length > 0 && (
            <FilterBar
              search={{
                label: 'Service name',
                value: q,
                onSearch: (words) => setUrl({ q: words }),
              }}
            >
              <ArchiveChips
                archived={archived}
                onChange={(chosen) => setUrl({ archived: chosen ? 'true' : undefined })}
              />
            </FilterBar>
          )}
        </>
      }
      columns={[
        {
          title: 'Service',
          share: 3,
          cell: ({ name }) => (
            <AppText variant="strong" numberOfLines={1}>
              {name}
            </AppText>
          ),
        },
        {
          title: 'Stages',
          share: 6,
          lesser: true,
          cell: (service) => (
            <AppText paint="softInk" numberOfLines={1}>
              {routeOf(service)}
            </AppText>
          ),
        },
        { title: 'Lead time', width: 120, cell: leadTimeOf },
        {
          title: 'Price',
          amountOf: ({ price }) => price,
          width: 120,
          numeric: true,
          cell: priceOf,
        },
        {
          title: '',
          width: 64,
          cell: ({ pricedPer }) => <AppText paint="softInk">per {pricedPer}</AppText>,
        },
      ]}
      card={(service) => (
        <Card onPress={() => onEdit(service)}>
          <Column gap={4}>
            <NamedAmount name={service.name} value={service.price ?? noMoney} />
            <Row>
              <AppText grow paint="softInk">
                {leadTimeOf(service)}
              </AppText>
              <AppText paint="softInk">per {service.pricedPer}</AppText>
            </Row>
            <AppText variant="caption" paint="softInk">
              {routeOf(service)}
            </AppText>
          </Column>
        </Card>
      )}
    />
  );
}
