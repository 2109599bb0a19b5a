import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { errors } from '#core/contract/errors.ts';
import type { Route } from '#core/contract/route.ts';

const file = z.string().meta({ format: 'binary' });

const failure = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .describe('A refusal');

const errorList = Object.entries(errors)
  .map(([code, [status, message]]) => `- \`${code}\` (${status}): ${message}`)
  .join('\n');

function answersOf({ response, download }: Route) {
  if (response) return { 200: response };
  return download ? { 200: file.describe(download) } : { 204: z.null().describe('Done') };
}

const describe = (route: Route) => ({
  summary: route.summary,
  description: `Access: ${route.access}.`,
  security: route.access === 'public' ? [] : [{ token: [] }],
  response: { ...answersOf(route), '4xx': failure },
  ...(route.upload && { consumes: ['image/*'], body: file }),
  ...(route.download && { produces: [route.download] }),
});

/** Serves the reference, made from the contract. Mount it before the routes that it describes. */
export async function mountOpenApi(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Proximity', version: '1', description: `Error codes:\n\n${errorList}` },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform(entry) {
      const route = (entry.route.config as { contract?: Route } | undefined)?.contract;
      const schema = route ? { ...entry.schema, ...describe(route) } : { hide: true };
      return jsonSchemaTransform({ ...entry, schema });
    },
  });
  app.get('/api/openapi.json', () => app.swagger());
}
