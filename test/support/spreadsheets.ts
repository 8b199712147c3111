import chunk from 'lodash/chunk';
import { startUploadCall, uploadPartCall } from '../../domain/files/contracts';
import { CHUNK_BYTES } from '../../domain/files/storedFile';
import { previewImportCall, startImportCall } from '../../domain/spreadsheets/contracts';
import type { Company } from './company';

/** Uploads a file as the company's admin and previews it. `start` imports what was previewed. */
export async function previewFile(
  company: Company,
  kind: string,
  content: string | Buffer,
  choices = {},
) {
  const { admin } = company;
  const bytes = Buffer.from(content);
  const file = { name: `${kind}.csv`, size: bytes.length };
  const { fileId } = await company.call(admin, startUploadCall, file);
  for (const [part, some] of chunk(bytes, CHUNK_BYTES).entries()) {
    const base64 = Buffer.from(some).toString('base64');
    await company.call(admin, uploadPartCall, { fileId, part, base64 });
  }
  const request = { kind, fileId, ...choices };
  const preview = await company.call(admin, previewImportCall, request);
  const start = async (requestId?: string) => {
    const input = { ...request, fingerprint: preview.fingerprint };
    return (await company.call(admin, startImportCall, input, requestId)).importId;
  };
  return { ...preview, start };
}

/** Takes an import's turns in this process until it stops, and runs no other trigger. */
export async function runImport({ org, server }: Company, importId: string) {
  for (;;) {
    const { status, turn } = (await org.jobs.doc(importId).get()).data()!;
    if (status !== 'queued') return status;
    await server.takeTurn(org.id, { jobId: importId, turn, waitMs: 0, expiresAt: new Date() });
  }
}

export function storesCsv(count: number) {
  const row = (_: unknown, index: number) =>
    `S${String(index).padStart(5, '0')},Store ${index},${index + 1} Market Street,Portland,ME,04101,North region`;
  return [
    'Store code,Name,Address,City,State,ZIP,Department',
    ...Array.from({ length: count }, row),
  ].join('\n');
}
