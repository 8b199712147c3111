import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { idField } from '../fields';
import { ADMINS } from '../users/user';

const IMAGE_USES = ['logo', 'item'] as const;
export type ImageUse = (typeof IMAGE_USES)[number];

export const IMAGE_FORMATS_IN_WORDS = 'PNG, JPEG, WebP, HEIC or SVG';

/** An address as `storeImageCall` gives it. */
export const imageUrlField = z
  .string()
  .regex(/^[\w-]{1,128}\/[0-9a-f]{32}$/, 'This is not an uploaded image');

/** Makes an upload a public image, which expires unless a saved record comes to use it. */
export const storeImageCall = defineContract({
  name: 'storeImage',
  endpoint: 'media',
  roles: ADMINS,
  input: z.object({ fileId: idField, use: z.enum(IMAGE_USES) }),
  result: returns<{ url: string }>(),
});
