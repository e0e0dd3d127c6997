import { shadeGuides } from '@pontiva/domain/shades';
import type { ReactNode } from 'react';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Picker } from '@/components/ui/Picker';

interface ShadeOptions {
  value: string | null | undefined;
  onChange: (shade: string) => void;
}

const choices = [
  { value: '', label: 'None' },
  ...shadeGuides.flatMap(({ shades }) => shades.map((shade) => ({ value: shade, label: shade }))),
];

export function ShadeField(options: ShadeOptions & { error: string | undefined }): ReactNode {
  return <Picker {...options} grow acceptsTyped label="Shade" choices={choices} />;
}

const mostAskedFor = ['A1', 'A2', 'A3', 'A3.5', 'B1'];

export function CommonShades({ value, onChange }: ShadeOptions): ReactNode {
  return (
    <ChipStrip>
      {mostAskedFor.map((shade) => (
        <Chip
          key={shade}
          label={shade}
          aria-label={`Shade ${shade}`}
          chosen={shade === value}
          onPress={() => onChange(shade === value ? '' : shade)}
        />
      ))}
    </ChipStrip>
  );
}
