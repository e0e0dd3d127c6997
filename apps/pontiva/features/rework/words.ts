import type { RemakeFault, TryInAnswer } from '@pontiva/domain/vocabulary';

export function answerInWords(answer: TryInAnswer | null, clinic = 'The clinic'): string {
  if (!answer) return `${clinic} has not answered yet.`;
  return answer === 'approved' ? `${clinic} approved it.` : `${clinic} asked for changes.`;
}

export const faultNames: Record<RemakeFault, string> = {
  lab: 'The lab',
  clinic: 'The clinic',
  other: 'Neither',
};
