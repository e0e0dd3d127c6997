import Big from 'big.js';
import type { DecimalMark } from './vocabulary';

const patterns: Record<DecimalMark, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}([, '’])(?:\d{2,3}\2)*\d{3})(?:\.(\d*))?(e[+-]?\d{1,2})?$/i,
  comma: /^(\d*|[1-9]\d{0,2}([. '’])(?:\d{3}\2)*\d{3})(?:,(\d*))?(e[+-]?\d{1,2})?$/i,
};

/** Enough to keep what was typed, and few enough to drop a spreadsheet's binary noise. */
const keptDecimals = 10;

/** A number as a spreadsheet or an accountant writes it, as a plain decimal. Null if it is none. */
export function readWrittenNumber(written: string, mark: DecimalMark): string | null {
  const text = written
    .normalize('NFKC')
    .replace(/[−–]/g, '-')
    // "120,-" is a round amount, not a negative one.
    .replace(/(\d[.,])-+$/, '$1')
    .trim();
  const negated = /^-(.*)$|^(.*)-$|^\((.*)\)$/.exec(text)?.slice(1).join('');
  const unsigned = (negated ?? text.replace(/^\+/, '')).trim();
  const [, whole = '', , fraction = '', exponent = ''] = patterns[mark].exec(unsigned) ?? [];
  if (whole + fraction === '') return null;
  const size = new Big(`0${whole.replace(/\D/g, '')}.${fraction}0${exponent}`).round(keptDecimals);
  return (negated === undefined ? size : size.neg()).toFixed();
}
