import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { idField } from '../fields';
import { editTargetField } from '../records';
import { ADMINS } from '../users/user';
import { brandKitSchema } from './brandKit';
import type { ImageAsset, PdfBackground } from './stored';
import { templateSchema } from './template';

const editedTemplate = z.object({ target: editTargetField, design: templateSchema });

export interface SavedTemplate {
  id: string;
  version: number;
  publishedNumber: number;
}

export const saveTemplateCall = defineContract({
  name: 'saveTemplate',
  endpoint: 'actions',
  roles: ADMINS,
  input: editedTemplate,
  result: returns<SavedTemplate>(),
});

/** Saves the design, and makes it the version that new orders use. */
export const publishTemplateCall = defineContract({
  name: 'publishTemplate',
  endpoint: 'media',
  roles: ADMINS,
  input: editedTemplate,
  result: returns<SavedTemplate>(),
});

export const deleteTemplateCall = defineContract({
  name: 'deleteTemplate',
  endpoint: 'actions',
  roles: ADMINS,
  input: z.object({ templateId: idField }),
  result: returns<null>(),
});

export const saveBrandKitCall = defineContract({
  name: 'saveBrandKit',
  endpoint: 'actions',
  roles: ADMINS,
  input: brandKitSchema.extend({ version: z.int().min(0) }),
  result: returns<null>(),
});

// Each of these takes an upload, and gives a checked file that lasts once something is saved with it.
const upload = z.object({ fileId: idField });

export interface NamedFile {
  name: string;
  fileId: string;
}

export const acceptFontCall = defineContract({
  name: 'acceptFont',
  endpoint: 'media',
  roles: ADMINS,
  input: upload,
  result: returns<NamedFile>(),
});

export const acceptProfileCall = defineContract({
  name: 'acceptProfile',
  endpoint: 'media',
  roles: ADMINS,
  input: upload,
  result: returns<NamedFile>(),
});

export const acceptTemplateImageCall = defineContract({
  name: 'acceptTemplateImage',
  endpoint: 'media',
  roles: ADMINS,
  input: upload,
  result: returns<ImageAsset>(),
});

/** One page of a designer's PDF, with the trim and bleed that the file states, in points. */
export interface PdfPage {
  background: PdfBackground;
  trim: { width: number; height: number };
  bleed: number;
}

export const acceptPdfCall = defineContract({
  name: 'acceptPdf',
  endpoint: 'media',
  roles: ADMINS,
  input: upload,
  result: returns<PdfPage[]>(),
});
