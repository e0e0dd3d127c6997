import { useAddStarterCatalogue } from '@pontiva/queries/services';
import { flashToast } from '@/lib/feedback';
import { counted } from '@/lib/format';

function report({ added }: { added: number }): void {
  flashToast({
    text:
      added > 0
        ? `${counted(added, 'service')} added. Their prices are examples, so set your own.`
        : 'You already have all the common services.',
  });
}

export function useStarterCatalogue(): { add: () => void; adding: boolean } {
  const { mutate, isPending } = useAddStarterCatalogue({ mutation: { onSuccess: report } });
  return { add: () => mutate(), adding: isPending };
}
