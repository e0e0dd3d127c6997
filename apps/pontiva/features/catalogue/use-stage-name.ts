import { useCallback } from 'react';
import { useStages } from './use-catalogue';

/** Names a stage on a route. Undefined until the lab's stages have loaded. */
export function useStageName(): (stageId: string | null) => string | undefined {
  const stages = useStages().data;
  return useCallback((stageId) => stages?.find(({ id }) => id === stageId)?.name, [stages]);
}
