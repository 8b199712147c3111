import { acceptPhotoCall } from '../../../../domain/personalisation/contracts';
import type { ImageAsset } from '../../../../domain/templates/stored';
import { callServer } from '../../../common/api/callServer';
import { queryCache } from '../../../common/api/queryCache';
import { keep } from '../../../common/offline/queryCopy';
import { useCheckedUpload, type CheckedUpload } from '../../../common/hooks/useCheckedUpload';
import { photoQuery } from '../services/artworkQueries';

async function acceptPhoto(fileId: string): Promise<ImageAsset> {
  const photo = await callServer(acceptPhotoCall, { fileId });
  const { queryKey } = photoQuery(photo.fileId);
  queryCache.setQueryData(queryKey, photo);
  keep(queryKey, photo);
  return photo;
}

export function usePhotoUpload(onAccepted: (photo: ImageAsset) => void): CheckedUpload {
  return useCheckedUpload('photo', acceptPhoto, onAccepted);
}
