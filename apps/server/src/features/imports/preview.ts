import type { importChoices, importPreview } from '@pontiva/contract/schemas/imports';
import type { z } from 'zod';

export type Choices = z.output<typeof importChoices>;
export type Preview = z.output<typeof importPreview>;
export type Question = Preview['questions'][number];
export type Outcome = Preview['rows'][number]['outcome'];
export type CellPlace = Omit<Preview['refusals'][number], 'cause'>;
