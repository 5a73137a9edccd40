import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { REFUSAL_CODES } from '@pit/core/refusal';
import { z } from 'zod';
import type { Endpoint } from './endpoint';

const JSON_TYPE = 'application/json';

const errorSchema = z
  .object({
    error: z.object({ code: z.enum(REFUSAL_CODES), message: z.string() }),
  })
  .meta({ id: 'Error' });

const contentOf = (schemas: Record<string, z.ZodType>) =>
  Object.fromEntries(
    Object.entries(schemas).map(([type, schema]) => [type, { schema }]),
  );

function routeOf(resource: string, endpoint: Endpoint): RouteConfig {
  const { method, summary, params, query, body, reply } = endpoint;
  const accepts = endpoint.accepts ?? (body && { [JSON_TYPE]: body });
  return {
    method,
    summary,
    path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
    tags: [resource],
    security: endpoint.open ? [] : [{ token: [] }],
    request: {
      params,
      query,
      body: accepts && { content: contentOf(accepts) },
    },
    responses: {
      200: {
        description: 'Done',
        content: contentOf(
          typeof reply === 'string'
            ? { [reply]: z.string() }
            : { [JSON_TYPE]: reply ?? z.object({}) },
        ),
      },
      default: {
        description: 'Refused',
        content: contentOf({ [JSON_TYPE]: errorSchema }),
      },
    },
  };
}

export function describeApi(resources: Record<string, Endpoint[]>) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'token', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const [resource, endpoints] of Object.entries(resources)) {
    endpoints.forEach(each => registry.registerPath(routeOf(resource, each)));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Passive Income Tracker', version: '1' },
    servers: [{ url: '/api' }],
  });
}
