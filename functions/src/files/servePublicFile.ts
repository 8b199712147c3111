import type { ServerResponse } from 'node:http';
import type { Request } from 'firebase-functions/v2/https';
import * as z from 'zod';
import { idField } from '../../../domain/fields';
import type { ServerServices } from '../common/services';
import { orgContext } from '../common/work';
import { fileRef, readBytes } from './fileStore';

const addressSchema = z.tuple([z.literal(''), idField, idField]);

/** Serves `/<orgId>/<fileId>`. A private file looks the same as one that does not exist. */
export async function servePublicFile(
  services: ServerServices,
  request: Request,
  response: ServerResponse,
): Promise<void> {
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.writeHead(405, { Allow: 'GET, HEAD' }).end();
    return;
  }
  const address = addressSchema.safeParse(request.path.split('/')).data;
  const context = address && orgContext(services, address[1]);
  const file = context && (await fileRef(context.org, address[2]).get()).data();
  if (!context || file?.access !== 'public') {
    response.writeHead(404).end();
    return;
  }
  const bytes = await readBytes(context, file);
  response
    .writeHead(200, {
      'Content-Type': file.contentType,
      'Content-Length': bytes.length,
      'Cache-Control': 'public, max-age=31536000, immutable',
      'Content-Security-Policy': "default-src 'none'; sandbox",
      'X-Content-Type-Options': 'nosniff',
    })
    .end(bytes);
}
