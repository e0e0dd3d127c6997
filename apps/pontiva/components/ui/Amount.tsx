import type { Money } from '@pontiva/domain/money';
import type { ReactNode } from 'react';
import { useFormats } from '@/lib/format';
import { AppText, type AppTextProps } from './AppText';

const struckOut: AppTextProps = { paint: 'softInk', style: { textDecorationLine: 'line-through' } };

/** `struck` is for what is void or reversed. Say so in words beside it too. */
export function Amount({
  value,
  struck,
  ...text
}: AppTextProps & { value: Money; struck?: boolean }): ReactNode {
  return (
    <AppText numeric variant="strong" {...text} {...(struck && struckOut)}>
      {useFormats().money(value)}
    </AppText>
  );
}
