import { orderDraft } from '@pontiva/contract/schemas/order-inputs';
import type { Order } from '@pontiva/queries/models';
import type { Href } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { FormText } from '@/components/form/fields';
import { useApiForm } from '@/components/form/use-api-form';
import { DrawerPage } from '@/components/page/DrawerPage';
import { IconButton } from '@/components/ui/Button';
import type { LocalFile } from '@/lib/files/local-file';
import { useAskBeforeLeaving } from '@/lib/leaving';
import { goBackOr } from '@/lib/navigation';
import { useEveryClient } from '../clients/use-client-choices';
import { DraftFiles } from '../files/DraftFiles';
import { attachToOrder } from '../files/transfers';
import { showResult } from '../orders/order-writes';
import { FurtherDetails } from './FurtherDetails';
import { LinesEditor } from './LinesEditor';
import type { CheckedOrder, OrderValues } from './order-values';
import { OrderFormFooter } from './OrderFormFooter';
import { WhoAndWhen } from './WhoAndWhen';

interface OrderFormOptions {
  title: string;
  parent: Href;
  submitLabel: string;
  /** Read once, when the form opens. */
  initial: OrderValues;
  edited?: Order;
  /** Shown by the submit button. */
  notice?: ReactNode;
  send: (values: CheckedOrder, changes: Partial<CheckedOrder>) => Promise<Order>;
  onSaved: (order: Order) => void;
}

export function OrderForm({
  title,
  parent,
  submitLabel,
  initial,
  edited,
  notice,
  send,
  onSaved,
}: OrderFormOptions): ReactNode {
  const [files, setFiles] = useState<LocalFile[]>([]);
  const [saved, setSaved] = useState<{ leave: () => void }>();
  const form = useApiForm({
    schema: orderDraft,
    defaultValues: initial,
    send,
    onDone: (order) => {
      showResult(order);
      attachToOrder(order.id, files);
      setSaved({ leave: () => onSaved(order) });
    },
  });
  const basis = { clientId: useWatch({ control: form.control, name: 'clientId' }), edited };
  const preferences = useEveryClient().data?.find(({ id }) => id === basis.clientId)?.preferences;

  // It leaves a render after saving, when there is nothing left to ask about.
  useAskBeforeLeaving(!saved && (form.unsaved || files.length > 0));
  useEffect(() => {
    saved?.leave();
  }, [saved]);

  // A phone's own picker takes no focus, so an error at one would stay out of sight.
  const scroller = useRef<ScrollView>(null);
  const { errors, submitCount } = form.formState;
  const wrongAtTop = Boolean(errors.clientId ?? errors.dueDate ?? errors.lines?.[0]?.serviceId);
  useEffect(() => {
    if (wrongAtTop) scroller.current?.scrollTo({ y: 0 });
  }, [wrongAtTop, submitCount]);

  return (
    <FormProvider {...form}>
      <DrawerPage
        title={title}
        parent={parent}
        scrollRef={scroller}
        leading={
          <IconButton label="Close" icon="close" size={26} onPress={() => goBackOr(parent)} />
        }
        footer={
          <OrderFormFooter {...basis} form={form} submitLabel={submitLabel} notice={notice} />
        }
      >
        <WhoAndWhen {...basis} form={form} />
        <LinesEditor {...basis} />
        <FormText
          multiline
          form={form}
          name="notes"
          label="Notes"
          hint={preferences ? `Standing preferences: ${preferences}` : undefined}
        />
        {!edited && <DraftFiles files={files} onChange={setFiles} />}
        <FurtherDetails form={form} />
      </DrawerPage>
    </FormProvider>
  );
}
