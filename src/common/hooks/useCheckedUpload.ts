import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { uploadFile } from '../api/fileTransfer';
import { appServices } from '../../services/appServices';
import type { DocumentKind, PickedFile } from '../../services/files';

export interface CheckedUpload {
  pick: () => void;
  /** From 0 to 1, or null while nothing is under way. */
  progress: number | null;
  problem: string | undefined;
}

/** The share of the bar that is left for the server's check. */
const CHECKING = 0.15;

/** Picks a file, uploads it, and has `accept` ask the server whether it will print. */
export function useCheckedUpload<Accepted>(
  kind: DocumentKind | 'photo',
  accept: (fileId: string) => Promise<Accepted>,
  onAccepted: (accepted: Accepted) => void,
  onRefused?: (reason: string) => void,
): CheckedUpload {
  const [progress, setProgress] = useState<number | null>(null);
  const { mutate, error } = useMutation({
    async mutationFn(picking: Promise<PickedFile | null>) {
      const file = await picking;
      if (!file) return [];
      setProgress(0);
      const fileId = await uploadFile(file, share => setProgress(share * (1 - CHECKING)));
      return [await accept(fileId)];
    },
    onSuccess: accepted => accepted.forEach(each => onAccepted(each)),
    onError: ({ message }) => onRefused?.(message),
    onSettled: () => setProgress(null),
  });
  const pick = (): void => {
    const { pickImages, pickDocument } = appServices().files;
    mutate(kind === 'photo' ? pickImages().then(([photo]) => photo ?? null) : pickDocument(kind));
  };
  return { pick, progress, problem: error?.message };
}
