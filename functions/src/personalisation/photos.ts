import type { acceptPhotoCall, ownPhotoCall } from '../../../domain/personalisation/contracts';
import { imagesRefusal } from '../../../domain/templates/printBudget';
import type { ImageAsset } from '../../../domain/templates/stored';
import { onDemand, type Handler } from '../common/feature';
import type { OrgContext } from '../common/work';
import { readUpload } from '../files/upload';
import { readOwnFiles, UNORDERED_LIFE } from './personalFiles';

const storePrintImage = onDemand(
  async () => (await import('../templates/storePrintImage')).storePrintImage,
);

/** The photos of one line. One that is left out fails preflight at its field. */
export async function readOwnPhotos(
  context: OrgContext,
  ownerId: string,
  fileIds: string[],
): Promise<ImageAsset[]> {
  const files = await readOwnFiles(context.db, context, ownerId, fileIds);
  const refusal = imagesRefusal('photos', files);
  if (refusal) throw refusal;
  return files.flatMap(file => file.image ?? []);
}

export const acceptPhoto: Handler<typeof acceptPhotoCall> = async (call, { fileId }) => {
  const { file, bytes } = await readUpload(call, fileId);
  const ownership = { access: 'owner', ownerId: call.user.id, lifeMs: UNORDERED_LIFE } as const;
  return storePrintImage(call, { name: file.name, ...ownership }, bytes);
};

export const ownPhoto: Handler<typeof ownPhotoCall> = async (call, { fileId }) =>
  (await readOwnPhotos(call, call.user.id, [fileId]))[0] ?? null;
