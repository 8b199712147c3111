import * as z from 'zod';
import { idField, nameField } from '../fields';

const ink = z.number().min(0, 'Enter 0 to 100').max(100, 'Enter 0 to 100');

const swatchSchema = z.object({
  id: idField,
  name: nameField,
  /** Percentages. For a spot colour, what a press without that ink prints. */
  cmyk: z.tuple([ink, ink, ink, ink]),
  /** The ink's name as the printer knows it. */
  spot: nameField
    .refine(name => name !== 'All' && name !== 'None', 'PDF reserves this name')
    .nullable(),
});
export type Swatch = z.infer<typeof swatchSchema>;

const namedFile = z.object({ name: nameField, fileId: idField });

export const brandKitSchema = z.object({
  fonts: z.array(namedFile.extend({ id: idField })).max(40, 'Keep at most 40 fonts'),
  swatches: z.array(swatchSchema).max(100, 'Keep at most 100 swatches'),
  phoneFormat: z.object({
    country: z.string().regex(/^[A-Z]{2}$/, 'Choose a country'),
    style: z.enum(['national', 'international', 'dots', 'dashes']),
  }),
  iccProfile: namedFile.nullable(),
});
export type BrandKit = z.infer<typeof brandKitSchema>;
