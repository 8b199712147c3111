import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { OutgoingFile } from '../../files';
import { discardTemporaryFile, uriOf, writeTemporaryFile } from './temporaryFiles';

export async function shareFile({ name, contentType, bytes }: OutgoingFile): Promise<void> {
  const path = await writeTemporaryFile(name, bytes);
  try {
    await Share.open({ url: uriOf(path), type: contentType, failOnCancel: false });
  } finally {
    // Android answers before the chosen app has read the file, so there it is left to expire.
    if (Platform.OS === 'ios') discardTemporaryFile(path);
  }
}
