import { isAboveZero } from '@pontiva/domain/money';
import type { ClientBalance } from '@pontiva/queries/models';
import { listBalances } from '@pontiva/queries/payments';
import type { Choice } from '@/components/ui/ChoiceList';
import type { Reading } from '@/components/ui/Placeholder';
import { useEveryPage } from '@/lib/cache/paging';
import { dotted, useFormats } from '@/lib/format';

/** Every client as a choice, by name, with those that owe something first. */
export function usePayers(): Reading<Choice[]> {
  const { money } = useFormats();
  const { data, error, isPaused, refetch } = useEveryPage(['/finance/balances'], (paging) =>
    listBalances({ show: 'all', sort: 'name', ...paging }),
  );
  const owes = ({ balance }: ClientBalance): boolean => isAboveZero(balance);
  const choiceOf = (account: ClientBalance): Choice => ({
    value: account.clientId,
    label: account.clinicName,
    detail: dotted(
      account.archived && 'archived',
      owes(account) && `owes ${money(account.balance)}`,
    ),
  });
  const choices =
    data && [...data.filter(owes), ...data.filter((account) => !owes(account))].map(choiceOf);
  return { data: choices, error, isPaused, refetch };
}
