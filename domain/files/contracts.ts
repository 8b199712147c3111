import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { idField } from '../fields';
import { LIMITS } from '../limits';
import { ROLES } from '../users/user';
import { CHUNK_BYTES, type StoredFile } from './storedFile';

export const startUploadCall = defineContract({
  name: 'startUpload',
  endpoint: 'actions',
  roles: ROLES,
  input: z.object({
    name: z.string().min(1).max(255),
    size: z
      .int()
      .min(1, 'This file is empty')
      .max(LIMITS.uploadBytes, `A file can be at most ${LIMITS.uploadBytes / 2 ** 20} MB`),
  }),
  result: returns<{ fileId: string }>(),
});

export const uploadPartCall = defineContract({
  name: 'uploadPart',
  endpoint: 'actions',
  roles: ROLES,
  input: z.object({
    fileId: idField,
    part: z.int().min(0),
    base64: z.string().max((CHUNK_BYTES / 3) * 4),
  }),
  result: returns<null>(),
});

export const downloadPartCall = defineContract({
  name: 'downloadPart',
  endpoint: 'actions',
  roles: ROLES,
  input: z.object({
    fileId: idField,
    part: z.int().min(0),
    /** The order through which the caller may read someone else's file. */
    orderId: idField.nullable(),
  }),
  result: returns<Pick<StoredFile, 'name' | 'contentType' | 'size'> & { base64: string }>(),
});
