import { expect, test, vi } from 'vitest';
import { sharedWithinLab } from './shared-reading';

const asking = (labId, name) => ({ lab: { id: labId }, name });

test('those who ask during a reading share the next one, within their own lab', async () => {
  const read = vi.fn(async ({ name }) => name);
  const shared = sharedWithinLab(read);
  const askers = [
    asking('a', 'first'),
    asking('a', 'second'),
    asking('b', 'other'),
    asking('a', 'third'),
  ];

  expect(await Promise.all(askers.map(shared))).toEqual(['first', 'third', 'other', 'third']);
  expect(read).toHaveBeenCalledTimes(3);
  expect(await shared(asking('a', 'later'))).toBe('later');
});

test('a failed reading is not given to the next to ask', async () => {
  const shared = sharedWithinLab(
    vi.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue('up'),
  );
  const [first, second] = [shared(asking('a')), shared(asking('a'))];

  await expect(first).rejects.toThrow('down');
  expect(await second).toBe('up');
});
