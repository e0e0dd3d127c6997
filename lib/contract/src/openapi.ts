import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { paramsSchemaOf, listedOperations } from './catalogue';
import type { Operation } from './operation';
import { problemDetails } from './outputs';

const binary = z.string().meta({ format: 'binary' });

function requestBodyOf({ body, upload }: Operation): NonNullable<RouteConfig['request']>['body'] {
  if (!upload) return body && { required: true, content: { 'application/json': { schema: body } } };
  const files = upload.maxFiles === 1 ? binary : z.array(binary).max(upload.maxFiles);
  const schema = z.object({
    ...body?.shape,
    [upload.field]: upload.minFiles === 0 ? files.optional() : files,
  });
  return {
    required: true,
    description:
      upload.minFiles === 0 ? 'Without files, the same fields can be sent as JSON.' : undefined,
    content: { 'multipart/form-data': { schema } },
  };
}

function responsesOf({ result, downloads = [], creates }: Operation): RouteConfig['responses'] {
  const refused = {
    description: 'Refused',
    content: { 'application/problem+json': { schema: problemDetails } },
  };
  if (!result && downloads.length === 0) return { 204: { description: 'Done' }, default: refused };
  const content = {
    ...(result && { 'application/json': { schema: result } }),
    ...Object.fromEntries(downloads.map((mediaType) => [mediaType, { schema: binary }])),
  };
  return { [creates ? 201 : 200]: { description: 'Done', content }, default: refused };
}

export function openApiDocument(
  operations = listedOperations,
): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  const routes = operations.map(({ name, resource, stated }) => ({
    type: 'route' as const,
    route: {
      operationId: name,
      tags: [resource],
      method: stated.method,
      path: stated.path,
      summary: stated.summary,
      description:
        stated.roles === 'public' ? 'Needs no login.' : `Roles: ${stated.roles.join(', ')}.`,
      security: stated.roles === 'public' ? [] : [{ accessToken: [] }],
      request: { params: paramsSchemaOf(stated), query: stated.query, body: requestBodyOf(stated) },
      responses: responsesOf(stated),
    },
  }));
  const accessToken = {
    type: 'component',
    componentType: 'securitySchemes',
    name: 'accessToken',
    component: { type: 'http', scheme: 'bearer' },
  } as const;
  return new OpenApiGeneratorV31([accessToken, ...routes]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Pontiva', version: '1' },
    servers: [{ url: '/api' }],
  });
}
