import type { Client } from './client.ts';

export interface JsonSchema {
  type?: string;
  format?: string;
  nullable?: boolean;
  enum?: unknown[];
  pattern?: string;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  oneOf?: JsonSchema[];
}

interface Operation {
  parameters?: { in: 'path' | 'query'; name: string }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

/** Lists the production routes of /openapi.json. `route` has the form `GET /trips/:id`. */
export async function listOperations({ guest }: Client) {
  const paths: Record<string, Record<string, Operation>> = (await guest.get('/openapi.json')).body
    .paths;
  return Object.entries(paths)
    .filter(([path]) => !path.startsWith('/dev'))
    .flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, { parameters = [], requestBody }]) => ({
        route: `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
        parameters,
        bodySchema: requestBody?.content['application/json']?.schema,
      }))
    );
}
