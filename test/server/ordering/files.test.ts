import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { functionsUrl } from '../../../dev/addresses';
import { connectToEmulators } from '../../../dev/stack/connect';
import { downloadPartCall, startUploadCall, uploadPartCall } from '../../../domain/files/contracts';
import { CHUNK_BYTES } from '../../../domain/files/storedFile';
import { LIMITS } from '../../../domain/limits';
import { transact } from '../../../functions/src/common/work';
import {
  fileRef,
  keepFile,
  readFile,
  storeFile,
  sweepChunks,
} from '../../../functions/src/files/fileStore';
import { createCompany } from '../../support/company';
import { inProcessCompany, refusalOf } from '../../support/inProcess';
import { ports } from '../../support/ports';

test('a public file is served whole and cacheable, and a private one not at all', async () => {
  const company = await createCompany(connectToEmulators(ports));
  const bytes = randomBytes(2 * CHUNK_BYTES + 17);
  const fetchStored = async access => {
    const { id } = await storeFile(
      company.context,
      { name: 'a.png', contentType: 'image/png', access },
      bytes,
    );
    return fetch(`${functionsUrl(ports)}/files/${company.id}/${id}`);
  };

  const response = await fetchStored('public');
  expect(response.headers.get('cache-control')).toContain('immutable');
  expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  for (const access of ['members', 'admins', 'owner'])
    expect((await fetchStored(access)).status).toBe(404);
});

test('keeping a file rewrites no chunk, and chunks go only once their file has', async () => {
  const { context, org } = await createCompany(connectToEmulators(ports));
  const file = { name: 'a.pdf', contentType: 'application/pdf', access: 'admins' } as const;
  const { id } = await storeFile(context, { ...file, lifeMs: 1 }, randomBytes(CHUNK_BYTES + 1));
  const ref = fileRef(org, id);
  const chunkWrites = async () =>
    (await ref.collection('chunks').select().get()).docs.map(chunk => chunk.updateTime);
  const asStored = await chunkWrites();
  expect(asStored).toHaveLength(2);

  await transact(context, null, async work => keepFile(work, (await work.tx.get(ref)).data()!));
  await sweepChunks(context, id);
  expect(await chunkWrites()).toEqual(asStored);

  // The emulator has no TTL. This raises the same event, for the deployed trigger.
  await ref.delete();
  await expect.poll(chunkWrites, { timeout: 60_000 }).toEqual([]);
});

test('an upload is its owner’s alone, never changes, and has a size limit', async () => {
  const company = await inProcessCompany();
  const { rep, admin } = company;
  const tooLarge = company.call(rep, startUploadCall, {
    name: 'big',
    size: LIMITS.uploadBytes + 1,
  });
  expect((await refusalOf(tooLarge)).message).toMatch(/at most 25 MB/);

  const { fileId } = await company.call(rep, startUploadCall, { name: 'note.txt', size: 5 });
  const send = (user, text) =>
    company.call(user, uploadPartCall, { fileId, part: 0, base64: btoa(text) });
  const fetchAs = user => company.call(user, downloadPartCall, { fileId, part: 0, orderId: null });
  expect((await refusalOf(readFile(company.context, fileId))).message).toMatch(/incomplete/);
  expect((await refusalOf(send(admin, 'other'))).code).toBe('noAccess');
  expect((await refusalOf(send(rep, 'too long'))).code).toBe('invalid');

  await send(rep, 'first');
  await send(rep, 'later');
  expect(atob((await fetchAs(rep)).base64)).toBe('first');
  expect((await refusalOf(fetchAs(admin))).code).toBe('noAccess');
});
