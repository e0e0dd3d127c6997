import { expect, onTestFinished, test } from 'vitest';
import { findPostgres } from '../../../dev/postgres';
import { planAfresh, PreparingClient } from './preparing-client';

test('a query is prepared once, a search or a marked one never, and only so many are kept', async () => {
  const client = new PreparingClient(await findPostgres());
  await client.connect();
  onTestFinished(() => client.end());
  const answerTo = async (text, value) => (await client.query({ text }, [value])).rows[0].answer;
  const prepared = async () => (await client.query('select from pg_prepared_statements')).rowCount;

  expect(await answerTo('select $1::int as answer', 1)).toBe(1);
  expect(await answerTo('select $1::int as answer', 2)).toBe(2);
  expect(await answerTo("select 'crown' ilike $1 as answer", '%OW%')).toBe(true);
  expect(await answerTo(`select $1::int as answer ${planAfresh}`, 3)).toBe(3);
  expect(await prepared()).toBe(1);

  for (let more = 0; more < 310; more += 1)
    expect(await answerTo(`select $1::int + ${more} as answer`, 1)).toBe(more + 1);
  expect(await prepared()).toBe(300);
});
