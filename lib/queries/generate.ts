import { fileURLToPath } from 'node:url';
import { listedOperations } from '@pontiva/contract/catalogue';
import { openApiDocument } from '@pontiva/contract/openapi';
import { generate } from 'orval';

const paged = listedOperations.filter(
  ({ stated }) => stated.query && 'cursor' in stated.query.shape,
);

await generate(
  {
    input: { target: { ...openApiDocument() } as Record<string, unknown> },
    output: {
      target: 'src/generated/pontiva.ts',
      mode: 'tags',
      client: 'react-query',
      httpClient: 'axios',
      clean: true,
      override: {
        mutator: { path: 'src/transport.ts', name: 'sendRequest' },
        enumGenerationType: 'union',
        // Files are saved by address, so hooks describe only the JSON of an operation.
        contentType: {
          include: ['application/json', 'application/problem+json', 'multipart/form-data'],
        },
        query: { version: 5, signal: true },
        operations: Object.fromEntries(
          paged.map(({ name }) => [
            name,
            { query: { useQuery: true, useInfinite: true, useInfiniteQueryParam: 'cursor' } },
          ]),
        ),
      },
    },
  },
  fileURLToPath(new URL('.', import.meta.url)),
);
