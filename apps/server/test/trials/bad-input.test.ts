import { expect, test } from 'vitest';
import { smallSampleLab } from '../../../../dev/sample-requests/sample-lab';
import { sampleOfEachOperation } from '../../../../dev/sample-requests/samples';
import { faultIn, send, trialDice } from './calls';
import { fieldsOf, fitsContract, withValue } from './fields';
import { oddValuesFor, unstorableTexts } from './odd-values';
import { useTrialServer } from './trial-server';

const server = useTrialServer();

/** How many values that the contract takes, and how many that it refuses, go to each field. */
const valuesPerField = Number(process.env.ODD_VALUES ?? 1);

const withInput = sampleOfEachOperation().filter(({ stated }) => fieldsOf(stated).length > 0);

function drawn(dice, values) {
  const left = [...values];
  const count = Math.min(valuesPerField, left.length);
  return Array.from({ length: count }, () => left.splice(dice.whole(0, left.length - 1), 1)[0]);
}

/** A path holds only text, and half of a surrogate pair has no percent-encoding. */
const canTravel = ({ path: [part] }, value) =>
  part === 'body' || (typeof value === 'string' ? value.isWellFormed() : part === 'query');

/** Text that PostgreSQL can't store is always sent if the contract lets it through. */
function valuesToSend(dice, stated, parts, field) {
  const values = oddValuesFor(field).filter((value) => canTravel(field, value));
  const taken = values.filter((value) =>
    fitsContract(stated, withValue(parts, field, value), field),
  );
  const refused = values.filter((value) => !taken.includes(value));
  const unstorable = taken.filter((value) => unstorableTexts.includes(value));
  return new Set([...drawn(dice, refused), ...drawn(dice, taken), ...unstorable]);
}

test.concurrent.for([...new Set(withInput.map(({ resource }) => resource))])(
  'odd values in each field of %s are taken or plainly refused',
  { timeout: 120_000 * valuesPerField },
  async (resource) => {
    const [lab, dice, faults] = [await smallSampleLab(server), trialDice(), []];
    for (const { name, stated, prepare } of withInput.filter((one) => one.resource === resource)) {
      let parts = await prepare(lab);
      for (const field of fieldsOf(stated)) {
        for (const value of valuesToSend(dice, stated, parts, field)) {
          const reply = await send(server, stated, withValue(parts, field, value));
          if (faultIn(reply))
            faults.push({ name, field: field.name, value, fault: faultIn(reply) });
          if (reply.status === 429) await server.sql('delete from attempt_counts');
          if (reply.status < 300 && stated.method !== 'get') parts = await prepare(lab);
        }
      }
    }
    expect(faults).toEqual([]);
  },
);
