import { useEffect, useRef, useState } from 'react';
import { storeImageCall, type ImageUse } from '../../../../domain/files/images';
import { countOf } from '../../../../domain/words';
import { callServer } from '../../../common/api/callServer';
import { uploadFile } from '../../../common/api/fileTransfer';
import { appServices } from '../../../services/appServices';

export interface ImageUploadOptions {
  use: ImageUse;
  /** Called with each image's address as it becomes ready. */
  onAdded: (url: string) => void;
  /** How many may be chosen at once. */
  most?: number;
  onBusyChange?: (busy: boolean) => void;
}

interface ImageUpload {
  pick: () => void;
  /** From 0 to 1, or null while nothing is under way. */
  progress: number | null;
  problems: string[];
}

function messageOf(error: unknown, fileName = ''): string {
  const message = error instanceof Error ? error.message : 'This could not be opened';
  return message.startsWith(fileName) ? message : `${fileName}: ${message}`;
}

/** One refused file does not hold up the others that were chosen with it. */
export function useImageUpload(options: ImageUploadOptions): ImageUpload {
  const { use, onAdded, most = 1, onBusyChange } = options;
  const [progress, setProgress] = useState<number | null>(null);
  const [problems, setProblems] = useState<string[]>([]);
  // The form goes on changing during an upload, and each image must join it as it is by then.
  const latestOnAdded = useRef(onAdded);
  useEffect(() => {
    latestOnAdded.current = onAdded;
  });
  const report = (problem: string): void => setProblems(earlier => [...earlier, problem]);

  async function pickAndUpload(): Promise<void> {
    const picked = await appServices().files.pickImages({ multiple: most > 1 });
    const files = picked.slice(0, most);
    const leftOut = picked.length - files.length;
    setProblems(leftOut > 0 ? [`There was no room for ${countOf(leftOut, 'more image')}`] : []);
    onBusyChange?.(true);
    for (const [index, file] of files.entries()) {
      // The last fifth of a file's share is the server's work on it.
      const show = (sent: number): void => setProgress((index + sent * 0.8) / files.length);
      show(0);
      try {
        const fileId = await uploadFile(file, show);
        const { url } = await callServer(storeImageCall, { fileId, use });
        latestOnAdded.current(url);
      } catch (error) {
        report(messageOf(error, file.name));
      }
    }
    setProgress(null);
    onBusyChange?.(false);
  }

  const pick = (): void => void pickAndUpload().catch(error => setProblems([messageOf(error)]));
  return { pick, progress, problems };
}
