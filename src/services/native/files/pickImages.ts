import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { PickedFile } from '../../files';
import { adoptTemporaryFile, readTemporaryFile, sizeOf } from './temporaryFiles';

async function toPickedFile({ uri, fileName }: Asset): Promise<PickedFile> {
  if (!uri) throw new Error('That photo could not be opened');
  const path = await adoptTemporaryFile(uri);
  return {
    name: fileName ?? 'Photo',
    size: await sizeOf(path),
    read: () => readTemporaryFile(path),
  };
}

export async function pickImages({ multiple = false } = {}): Promise<PickedFile[]> {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: multiple ? 0 : 1,
    // Print needs the original, not a recompressed copy.
    quality: 1,
    assetRepresentationMode: 'current',
    presentationStyle: 'pageSheet',
  });
  if (errorCode)
    throw new Error('Your photos could not be opened', { cause: errorMessage ?? errorCode });
  return Promise.all(assets.map(toPickedFile));
}
