import { periodInput } from '@pontiva/contract/schemas/periods';
import type { Period } from '@pontiva/domain/periods';
import { useFormats } from '@/lib/format';
import { useUrlValues } from '@/lib/navigation';
import { periodPresets, type PeriodPreset } from './period-presets';

/** The period in the screen's address, or the usual one if it holds none that is valid. */
export function useUrlPeriod(usual: PeriodPreset): [Period, (period: Period) => void] {
  const { today } = useFormats();
  const [values, setValues] = useUrlValues<keyof Period>();
  return [periodInput.safeParse(values).data ?? periodPresets[usual](today), setValues];
}
