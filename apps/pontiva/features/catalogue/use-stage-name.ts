import { useStages } from './use-catalogue';

/** Names a stage on a route. Undefined until the lab's stages have loaded. */
export function useStageName(): (stageId: string) => string | undefined {
  const stages = useStages().data;
  return (stageId) => stages?.find(({ id }) => id === stageId)?.name;
}
