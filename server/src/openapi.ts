import { toJsonSchema } from '@valibot/to-json-schema';
import { AlertReportSchema } from '@windchill/core/forecast/alerts';
import { ObservationsSchema } from '@windchill/core/forecast/observations';
import { ForecastSchema } from '@windchill/core/forecast/schema';
import { LayerSchema } from '@windchill/core/layer/schema';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import { AlertsQuerySchema } from './alerts/route';
import { HealthSchema } from './health';
import { ErrorSchema } from './http/errors';
import { TileAddressSchema, TILES_PATH } from './layer/route';
import { ObservationsQuerySchema } from './observations/route';
import { WeatherQuerySchema } from './weather/route';

function jsonSchema(schema: v.GenericSchema): object {
  return toJsonSchema(schema, { target: 'draft-2020-12', typeMode: 'output' });
}

function json(description: string, schema: v.GenericSchema): object {
  return { description, content: { 'application/json': { schema: jsonSchema(schema) } } };
}

function parameter([name, schema]: [string, v.GenericSchema]): object {
  const absent = v.safeParse(schema, undefined);
  const fallback = absent.success ? absent.output : undefined;
  return {
    name,
    in: 'query',
    required: !absent.success,
    schema: { ...jsonSchema(schema), default: fallback },
  };
}

const headers = { 'Retry-After': { description: 'Seconds to wait.', schema: { type: 'integer' } } };
const PROVIDER_ERRORS = {
  502: json('The providers failed.', ErrorSchema),
  503: { ...json('The quota is spent, or too many provider calls are waiting.', ErrorSchema), headers },
  504: json('The providers did not answer in time.', ErrorSchema),
};

function relayed(summary: string, query: Record<string, v.GenericSchema>, answer: v.GenericSchema): object {
  const responses = {
    200: json(summary, answer),
    304: { description: 'The answer still has the ETag given in If-None-Match.' },
    400: json('A parameter is missing or wrong. The message names it.', ErrorSchema),
    429: { ...json('This address has had its provider calls, and nothing is cached.', ErrorSchema), headers },
    ...PROVIDER_ERRORS,
  };
  return { get: { summary, parameters: Object.entries(query).map(parameter), responses } };
}

function plain(summary: string, answer: v.GenericSchema, errors = {}): object {
  return { get: { summary, responses: { 200: json(summary, answer), ...errors } } };
}

function tile(): object {
  const summary = 'A Web Mercator tile of one frame, coloured by category. It never changes.';
  const parameters = Object.entries(TileAddressSchema.entries).map((entry) => ({
    ...parameter(entry),
    in: 'path',
  }));
  const responses = {
    200: { description: summary, content: { 'image/png': {} } },
    400: json('A part of the address is not a whole number.', ErrorSchema),
    404: json('There is no such frame or tile.', ErrorSchema),
    ...PROVIDER_ERRORS,
  };
  return { get: { summary, parameters, responses } };
}

export function addOpenApiRoute(app: FastifyInstance): void {
  const description = {
    openapi: '3.1.0',
    info: { title: 'Wind Chill Weather', version: '1.0.0' },
    paths: {
      '/weather': relayed(
        'Temperature and wind at a point, with the sky and precipitation of the hour that starts at each time. A missing field is unknown.',
        WeatherQuerySchema.entries,
        ForecastSchema,
      ),
      '/alerts': relayed(
        'Official alerts in force at a point.',
        AlertsQuerySchema.entries,
        AlertReportSchema,
      ),
      '/observations': relayed(
        'The three nearest stations with a report under 90 minutes old.',
        ObservationsQuerySchema.entries,
        ObservationsSchema,
      ),
      '/layer': plain("The frames of the map's layer.", LayerSchema, PROVIDER_ERRORS),
      [`${TILES_PATH}/{run}/{step}/{z}/{x}/{y}.png`]: tile(),
      '/health': plain('The state of this server and its providers.', HealthSchema),
      '/openapi.json': plain('This description.', v.looseObject({ openapi: v.string() })),
    },
  };
  const body = Buffer.from(JSON.stringify(description));
  app.get('/openapi.json', (_request, reply) => {
    reply.type('application/json; charset=utf-8').header('cache-control', 'no-cache').send(body);
  });
}
