import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { thumbnailOf } from '../../../domain/files/storedFile';
import { MINUTE } from '../../../domain/time/durations';
import { isOnline } from '../api/connection';
import { unreachable, withTimeout } from '../api/failures';
import { publicFileAddress } from '../api/fileTransfer';
import { dataUriOf } from '../utils/dataUri';
import { keptOrFetched } from './queryCopy';

type Size = 'thumbnail' | 'picture';

async function fetchDataUri(url: string): Promise<string> {
  // An HTTP cache would keep the image after its user signed out.
  const response = await fetch(publicFileAddress(url), { cache: 'no-store' });
  const type = response.headers.get('Content-Type');
  if (!response.ok || !type?.startsWith('image/')) throw unreachable();
  return dataUriOf({ contentType: type, bytes: new Uint8Array(await response.arrayBuffer()) });
}

export function loadPicture(size: Size, url: string): Promise<string> {
  return keptOrFetched([size, url], () => {
    if (!isOnline()) throw unreachable();
    return withTimeout(fetchDataUri(size === 'thumbnail' ? thumbnailOf(url) : url));
  });
}

/** A public image as a data URI. */
export function usePicture(size: Size, url: string): UseQueryResult<string> {
  return useQuery({ queryKey: [size, url], queryFn: () => loadPicture(size, url), gcTime: MINUTE });
}
