import { folded } from '@pontiva/domain/folding';
import type { OrderStatus, PricingUnit } from '@pontiva/domain/vocabulary';
import { readWrittenTeeth } from '@pontiva/domain/written-teeth';
import type { Holds } from '../layouts/layout';
import { readStageList } from '../stage-lists';

interface CellReader {
  /** What a form would send for it, or null. Numbers and dates arrive here in their plain form. */
  read: (text: string) => unknown;
  expected: string;
}

function oneOf<Value extends string>(words: Record<Value, RegExp>): (text: string) => Value | null {
  const values = Object.keys(words) as Value[];
  return (text) => {
    const word = folded(text.normalize('NFKC')).replace(/\.$/, '');
    return values.find((value) => words[value].test(word)) ?? null;
  };
}

const readYesOrNo = oneOf({
  yes: /^(yes|y|true|1|x|ja|sim|si|oui|archived|inactive|rush|urgent)$/,
  no: /^(no|n|false|0|nein|nao|non|active|normal)$/,
});

const readPricingUnit = oneOf<PricingUnit>({
  tooth: /^(per )?(tooth|teeth|unit|zahn|dente|diente|dent)$/,
  arch: /^(per )?(arch|jaw|kiefer|arcada|arcade)$/,
  item: /^(per )?(item|each|ea|piece|case|order|stuck|peca|pieza)$/,
});

export const readStatus = oneOf<OrderStatus>({
  received: /^(received|new|open|not started)$/,
  in_production: /^(in.production|in.progress|in lab|started)$/,
  on_hold: /^(on.hold|hold|held|paused)$/,
  ready: /^(ready|finished|done|completed?)$/,
  delivered: /^(delivered|shipped|invoiced|closed)$/,
  cancelled: /^cancell?ed$/,
});

export const cellReaders: Record<Holds, CellReader> = {
  amount: { read: String, expected: 'an amount' },
  count: { read: Number, expected: 'a number' },
  percent: { read: Number, expected: 'a percentage' },
  day: { read: String, expected: 'a real date' },
  flag: { read: (text) => readYesOrNo(text) && readYesOrNo(text) === 'yes', expected: 'yes or no' },
  pricingUnit: { read: readPricingUnit, expected: 'tooth, arch or item' },
  status: { read: readStatus, expected: 'received, in production, on hold or ready' },
  stages: { read: readStageList, expected: 'a list of stages' },
  teeth: { read: readWrittenTeeth, expected: 'a list of teeth such as 14, 15 or 13-23' },
};

/** How people say that a cell has nothing in it. */
export const saysNothing = (text: string): boolean => /^([-–—]|none|no limit)$/i.test(text);
