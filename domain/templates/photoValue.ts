import * as z from 'zod';
import { idField } from '../fields';

const share = z.number().min(0).max(1);

/** At zoom 1 the photo just covers its frame. `x` and `y` slide it from one edge (0) to the other. */
const photoSchema = z.object({
  fileId: idField,
  x: share,
  y: share,
  zoom: z.number().min(1).max(10),
});
export type PhotoValue = z.infer<typeof photoSchema>;

/** The form that a photo takes in `personalisation`. */
export function formatPhotoValue({ fileId, x, y, zoom }: PhotoValue): string {
  return [fileId, ...[x, y, zoom].map(part => Number(part.toFixed(4)))].join(':');
}

export function parsePhotoValue(value: string): PhotoValue | null {
  const [, fileId, x, y, zoom] = /^([^:]+):([\d.]+):([\d.]+):([\d.]+)$/.exec(value) ?? [];
  const photo = { fileId, x: Number(x), y: Number(y), zoom: Number(zoom) };
  return photoSchema.safeParse(photo).data ?? null;
}
