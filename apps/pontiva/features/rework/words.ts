import type { RemakeFault, TryInAnswer } from '@pontiva/domain/vocabulary';

export function answerInWords(answer: TryInAnswer | null): string {
  if (!answer) return 'The clinic has not answered yet.';
  return answer === 'approved' ? 'The clinic approved it.' : 'The clinic asked for changes.';
}

export const faultNames: Record<RemakeFault, string> = {
  lab: 'The lab',
  clinic: 'The clinic',
  other: 'Neither',
};
