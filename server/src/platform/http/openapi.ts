import {
  apiPrefix,
  errorStatus,
  type RouteDefinition,
  routes,
} from '@doorstep/contract';
import type { AnySchema, SchemaFieldDescription } from 'yup';

type Json = Record<string, unknown>;

const BOUNDS: Record<string, Record<string, string>> = {
  number: { min: 'minimum', max: 'maximum' },
  array: { min: 'minItems', max: 'maxItems' },
};

function jsonSchema(field: SchemaFieldDescription): Json {
  if (!('tests' in field)) return {};
  const whole = field.tests.some(test => test.name === 'integer');
  const type = whole ? 'integer' : field.type.replace('mixed', 'object');
  const schema: Json = { type: field.nullable ? [type, 'null'] : type };
  if (field.oneOf.length > 0) {
    schema.enum = field.nullable ? [...field.oneOf, null] : field.oneOf;
  }
  if (field.meta?.format) schema.format = field.meta.format;
  if (field.meta?.maxCharacters) {
    schema.description = `At most ${field.meta.maxCharacters} characters, as a person counts them`;
  }
  for (const { name = '', params } of field.tests) {
    const bound = BOUNDS[field.type]?.[name];
    if (bound) schema[bound] = params?.[name];
  }
  if ('fields' in field) {
    const fields = Object.entries(field.fields);
    schema.properties = Object.fromEntries(
      fields.map(([name, inner]) => [name, jsonSchema(inner)]),
    );
    schema.required = fields
      .filter(([, inner]) => isRequired(inner))
      .map(([name]) => name);
  }
  if ('innerType' in field && field.innerType) {
    schema.items = jsonSchema(field.innerType as SchemaFieldDescription);
  }
  return schema;
}

function isRequired(field: SchemaFieldDescription): boolean {
  return 'optional' in field && !field.optional;
}

function jsonContent(schema: AnySchema): Json {
  return { 'application/json': { schema: jsonSchema(schema.describe()) } };
}

function parameters({ path, query }: RouteDefinition): Json[] {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const inQuery = Object.entries(query?.describe().fields ?? {}).map(
    ([name, field]) => ({
      name,
      in: 'query',
      required: isRequired(field),
      schema: jsonSchema(field),
    }),
  );
  return [...inPath, ...inQuery];
}

function requestBody({ body, transfer }: RouteDefinition): Json | undefined {
  if (transfer !== 'upload') {
    return body && { required: true, content: jsonContent(body) };
  }
  const schema = {
    type: 'object',
    properties: { file: { type: 'string', format: 'binary' } },
    required: ['file'],
  };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function success({ response, transfer }: RouteDefinition): Json {
  if (transfer === 'download') {
    return { 200: { description: 'The file', content: { '*/*': {} } } };
  }
  return response
    ? { 200: { description: 'Done', content: jsonContent(response) } }
    : { 204: { description: 'Done' } };
}

const errorSchema = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string', enum: Object.keys(errorStatus) },
    message: { type: 'string' },
    fields: { type: 'object', additionalProperties: { type: 'string' } },
    retryAfter: { type: 'integer', description: 'In seconds' },
  },
};

export function describeApi(version: string): Json {
  const paths: Record<string, Json> = {};
  for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    (paths[path] ??= {})[route.method.toLowerCase()] = {
      operationId: name,
      summary: route.summary,
      security: route.auth === 'none' ? [] : [{ [route.auth]: [] }],
      parameters: parameters(route),
      requestBody: requestBody(route),
      responses: {
        ...success(route),
        default: { $ref: '#/components/responses/Error' },
      },
    };
  }
  const bearer = { type: 'http', scheme: 'bearer' };
  return {
    openapi: '3.1.0',
    info: { title: 'Doorstep', version },
    servers: [{ url: apiPrefix }],
    paths,
    components: {
      securitySchemes: { session: bearer, editor: bearer },
      responses: {
        Error: {
          description: 'A refusal or a failure',
          content: { 'application/json': { schema: errorSchema } },
        },
      },
    },
  };
}
