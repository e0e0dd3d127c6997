import type { ReactNode, Ref } from 'react';
import { corner, textStyles, touchTarget } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';
import { AppText } from './AppText';
import { Column } from './Flex';

export interface FieldOptions {
  label: string;
  /** The label is then only read out. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shares a row with other fields. */
  grow?: boolean;
  disabled?: boolean;
}

/** How a form brings the keyboard to a field that it refuses. */
export type FieldRef = Ref<{ focus: () => void }>;

export const useFieldStyles = themedStyles((palette) => ({
  box: {
    minHeight: touchTarget,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.brand, boxShadow: `0 0 0 1px ${palette.brand}` },
  wrong: { borderColor: palette.alarm },
  wrongAndFocused: { boxShadow: `0 0 0 1px ${palette.alarm}` },
  locked: { backgroundColor: palette.inset, opacity: 1 },
  words: { ...textStyles.body, color: palette.ink },
  faintWords: { ...textStyles.body, color: palette.softInk },
}));

/** A field's label above it, and its hint or error below. `noteId` lets the field name that as its description. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  grow,
  noteId,
  children,
}: FieldOptions & { noteId?: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={4} grow={grow}>
      {!hideLabel && (
        <AppText variant="label" paint="softInk">
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText id={noteId} role="alert" variant="caption" paint="alarm">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText id={noteId} variant="caption" paint="softInk">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}
