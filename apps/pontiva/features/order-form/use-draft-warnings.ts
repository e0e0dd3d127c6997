import { unfinishedOrder } from '@pontiva/contract/schemas/drafts';
import { lineDraft } from '@pontiva/contract/schemas/order-inputs';
import { reviewOrderDraft } from '@pontiva/queries/drafts';
import type { DraftWarnings } from '@pontiva/queries/models';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { steadily } from '@/lib/cache/paging';
import type { OrderValues } from './order-values';

const pauseMs = 250;

/** What the server would point out about the surrounding form, asked whenever typing pauses. */
export function useDraftWarnings(orderId: string | undefined): DraftWarnings | undefined {
  const values = useWatch<OrderValues>();
  const [settled, setSettled] = useState(values);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(values), pauseMs);
    return () => clearTimeout(timer);
  }, [values]);

  const { data: draft } = unfinishedOrder.safeParse({
    ...settled,
    orderId,
    clientId: settled.clientId || undefined,
    lines: settled.lines?.flatMap(
      ({ teeth, shade, ...line }) => lineDraft.safeParse(line).data ?? [],
    ),
  });
  return useQuery({
    queryKey: ['/order-drafts/warnings', draft],
    queryFn: draft ? () => reviewOrderDraft(draft) : skipToken,
    ...(draft && steadily.query),
    gcTime: 0,
    meta: { fleeting: true },
  }).data;
}
