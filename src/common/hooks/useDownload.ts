import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { appServices } from '../../services/appServices';
import { downloadFile } from '../api/fileTransfer';

interface Download {
  start: () => void;
  /** From 0 to 1, or null while nothing is under way. */
  progress: number | null;
  problem: string | undefined;
  clearProblem: () => void;
}

/** Hands a stored file to the share sheet, or to a browser's downloads. */
export function useDownload(findFileId: () => Promise<string> | string): Download {
  const [share, onProgress] = useState(0);
  const { mutate, isPending, error, reset } = useMutation({
    async mutationFn() {
      onProgress(0);
      await appServices().files.shareFile(await downloadFile(await findFileId(), { onProgress }));
    },
  });
  return {
    start: mutate,
    progress: isPending ? share : null,
    problem: error?.message,
    clearProblem: reset,
  };
}
