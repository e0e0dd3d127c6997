import { expect, test } from 'vitest';
import { fullNameOf, mentionEraser } from './name-mentions';

test.each([
  [
    'Zoë O’Neil',
    "Ask ZOE  O’NEIL, or Zoë O’Neil's colleague José.",
    "Ask former member, or former member's colleague José.",
  ],
  ['Dr. Ana da Silva', 'Dr Ana da Silva called', 'Dr former member called'],
  ['Dr. Reis', 'Dr. Reis and Dra Reis', 'former member and Dra Reis'],
  ['Ana Lima', 'Joana Lima and Ana Limão', 'Joana Lima and Ana Limão'],
  ['Front Desk', 'Leave it at the front desk', 'Leave it at the front desk'],
])('erasing %s from "%s"', (name, text, erased) => {
  expect(mentionEraser(fullNameOf(name))(text)).toBe(erased);
});

test.each(['Mark', 'Shade A2', 'a (b', '] ['])('"%s" is no full name', (name) => {
  expect(fullNameOf(name)).toBeUndefined();
});
