import { paramsSchemaOf } from '@pontiva/contract/catalogue';
import { z } from 'zod';

const formsOf = (schema) => schema.anyOf?.flatMap(formsOf) ?? [schema];

function fieldsUnder(path, { properties = {}, items, required = [] }) {
  return (items ? [[0, items]] : Object.entries(properties)).flatMap(([key, schema]) => {
    const [here, forms] = [[...path, key], formsOf(schema)];
    const field = {
      path: here,
      name: here.join('.'),
      isId: forms.some(({ format }) => format === 'uuid'),
      rules: forms[0],
      requiredBeside: required,
    };
    return [field, ...forms.flatMap((form) => fieldsUnder(here, form))];
  });
}

const schemasOf = (stated) => ({
  params: paramsSchemaOf(stated),
  query: stated.query,
  body: stated.body,
});

/** Every field of an operation's path, query and body. A list's first item stands for them all. */
export const fieldsOf = (stated) =>
  Object.entries(schemasOf(stated)).flatMap(([part, schema]) =>
    schema
      ? fieldsUnder([part], z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }))
      : [],
  );

/** A copy of a call's parts with one field set, whether or not the call had it. */
export function withValue(parts, { path, requiredBeside }, value) {
  const blank = Object.fromEntries(requiredBeside.map((name) => [name, null]));
  function setIn(holder, [key, ...deeper]) {
    const copy = key === 0 ? [...(holder ?? [])] : { ...(holder ?? blank) };
    return Object.assign(copy, { [key]: deeper.length > 0 ? setIn(copy[key], deeper) : value });
  }
  const isQueryItem = path[0] === 'query' && path.at(-1) === 0;
  return setIn(parts, isQueryItem ? path.slice(0, -1) : path);
}

export const fitsContract = (stated, parts, { path: [part] }) =>
  schemasOf(stated)[part].safeParse(parts[part]).success;
