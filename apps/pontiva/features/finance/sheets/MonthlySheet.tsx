import { listMonthlyPayables } from '@pontiva/queries/entries';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Loaded, Placeholder } from '@/components/ui/Placeholder';
import { Sheet } from '@/components/ui/Sheet';
import { useEveryPage } from '@/lib/cache/paging';
import { MonthlyRow } from '../MonthlyRow';

export function MonthlySheet({ onClose }: { onClose: () => void }): ReactNode {
  const query = useEveryPage(['/finance/monthly-payables'], (paging) =>
    listMonthlyPayables(paging),
  );
  return (
    <Sheet title="Monthly payables" width={560} onClose={onClose}>
      <Loaded query={query}>
        {(running) =>
          running.length === 0 ? (
            <Placeholder
              icon="repeat-outline"
              title="Nothing repeats"
              text="Switch on “Repeat every month” when you add a payable such as rent."
            />
          ) : (
            <>
              <Card flush>
                {running.map((monthly) => (
                  <MonthlyRow key={monthly.id} monthly={monthly} title={monthly.counterparty} />
                ))}
              </Card>
              <AppText variant="caption" paint="softInk">
                To change one, edit its latest payable and switch on “Change the months to come
                too”.
              </AppText>
            </>
          )
        }
      </Loaded>
    </Sheet>
  );
}
