import {
  IDEMPOTENCY_HEADER,
  localTextSchema,
  queueCardSchema,
  queueStateSchema,
  refusalSchema,
  routes,
  userSchema,
  type Route,
} from '@companion/core';
import swagger from '@fastify/swagger';
import fastify from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import {noop, pick} from 'lodash-es';
import {z} from 'zod';
import {MAX_KEY_LENGTH} from './api';

const NAMED_SCHEMAS = {
  BoothConsole: routes.boothConsole.reply,
  LocalText: localTextSchema,
  LotDetail: routes.lot.reply,
  QueueCard: queueCardSchema,
  QueueState: queueStateSchema,
  Refusal: refusalSchema,
  User: userSchema,
};

const writeHeaders = z.object({
  [IDEMPOTENCY_HEADER]: z.string().max(MAX_KEY_LENGTH).optional(),
});

const operation = (operationId: string, route: Route) => ({
  operationId,
  ...pick(route, 'summary', 'params', 'body'),
  ...(route.method !== 'GET' && {headers: writeHeaders}),
  security: route.access === 'public' ? [] : [{accessToken: []}],
  response: {200: route.reply, default: refusalSchema},
});

/** Zod spells out each format again as a long pattern. */
function withoutFormatPatterns(
  this: {format?: unknown},
  key: string,
  value: unknown,
) {
  return key === 'pattern' && this.format ? undefined : value;
}

/** The contract, as the text of an OpenAPI document. */
export async function describeApi(): Promise<string> {
  const schemaRegistry = z.registry<{id: string}>();
  Object.entries(NAMED_SCHEMAS).forEach(([id, schema]) =>
    schemaRegistry.add(schema, {id}),
  );

  const app = fastify()
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Convention Event Companion', version: '1'},
      components: {
        securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}},
      },
    },
    transform: createJsonSchemaTransform({schemaRegistry}),
    transformObject: createJsonSchemaTransformObject({schemaRegistry}),
  });
  for (const [name, route] of Object.entries(routes)) {
    app.route({
      method: route.method,
      url: route.path,
      schema: operation(name, route),
      handler: noop,
    });
  }
  await app.ready();
  return JSON.stringify(app.swagger(), withoutFormatPatterns, 2);
}
