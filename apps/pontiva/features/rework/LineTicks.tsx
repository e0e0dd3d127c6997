import type { OrderLine } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { FieldFrame, type FieldOptions } from '@/components/ui/FieldFrame';
import { TickBox } from '@/components/ui/Toggles';
import { dotted } from '@/lib/format';
import { lineInWords, lineParticulars } from '../orders/order-words';

interface LineTicksOptions extends FieldOptions {
  lines: OrderLine[];
  value: string[];
  onChange: (lineIds: string[]) => void;
}

export function LineTicks({ lines, value, onChange, ...frame }: LineTicksOptions): ReactNode {
  return (
    <FieldFrame {...frame}>
      {lines.map((line) => (
        <TickBox
          key={line.id}
          label={dotted(lineInWords(line), lineParticulars(line))}
          value={value.includes(line.id)}
          onChange={(ticked) =>
            onChange(ticked ? [...value, line.id] : value.filter((id) => id !== line.id))
          }
        />
      ))}
    </FieldFrame>
  );
}
