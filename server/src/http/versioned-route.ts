import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { versionedQuerySchema, type Versioned } from '@varda/core/versioned';
import type { z } from 'zod';
import type { Api } from './api.ts';

interface VersionedResource<Body extends Versioned> {
  schema: z.ZodType<Body>;
  /** Runs on every request. It must change whenever the result of `readContent` does. */
  readVersion(): Promise<string>;
  readContent(): Promise<Omit<Body, 'version'>>;
}

interface EncodedBody {
  json: Buffer;
  gzipped: Buffer;
}

/** Adds a guest GET route whose body is built, serialized and compressed once per version. */
export function addVersionedRoute<Body extends Versioned>(
  api: Api,
  path: string,
  { schema, readVersion, readContent }: VersionedResource<Body>
): void {
  let cache: { version: string; body: Promise<EncodedBody> } | undefined;

  async function encodeBody(version: string): Promise<EncodedBody> {
    const json = Buffer.from(JSON.stringify({ version, ...(await readContent()) }));
    return { json, gzipped: await promisify(gzip)(json) };
  }

  async function getBody(version: string): Promise<EncodedBody> {
    if (cache?.version !== version) cache = { version, body: encodeBody(version) };
    try {
      return await cache.body;
    } catch (error) {
      cache = undefined;
      throw error;
    }
  }

  api.get<{ Querystring: z.infer<typeof versionedQuerySchema>; Reply: Buffer | undefined }>(
    path,
    {
      config: { access: 'guest' },
      schema: { querystring: versionedQuerySchema, response: { 200: schema } },
    },
    async (request, reply) => {
      const version = await readVersion();
      reply.headers({ 'cache-control': 'no-store', vary: 'accept-encoding' });
      if (request.query.knownVersion === version) return reply.code(204).send(undefined);

      const { json, gzipped } = await getBody(version);
      reply.type('application/json; charset=utf-8');
      if (!request.headers['accept-encoding']?.includes('gzip')) return reply.send(json);
      return reply.header('content-encoding', 'gzip').send(gzipped);
    }
  );
}
