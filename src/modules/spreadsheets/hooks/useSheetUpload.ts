import { useState } from 'react';
import type { Refusal } from '../../../../domain/calls/refusal';
import {
  sheetQuestionIn,
  type SheetQuestion,
  type SheetSource,
} from '../../../../domain/spreadsheets/sheet';
import { asRefusal } from '../../../common/api/failures';
import { uploadFile } from '../../../common/api/fileTransfer';
import { appServices } from '../../../services/appServices';

interface Progress {
  fileName?: string;
  /** The share uploaded, while a file is on its way or being read. */
  share?: number;
  source?: SheetSource;
  refusal?: Refusal;
}

interface SheetUpload extends Progress {
  pick: () => void;
  question: SheetQuestion | null;
  answer: (choice: string) => void;
}

export function useSheetUpload(read: (source: SheetSource) => Promise<unknown>): SheetUpload {
  const [progress, setProgress] = useState<Progress>({});
  const question = progress.refusal ? sheetQuestionIn(progress.refusal) : null;

  async function readSource(fileName: string | undefined, source: SheetSource): Promise<void> {
    setProgress({ fileName, share: 1 });
    try {
      await read(source);
      setProgress({});
    } catch (error) {
      setProgress({ fileName, source, refusal: asRefusal(error) });
    }
  }

  async function pickAndRead(): Promise<void> {
    const file = await appServices().files.pickDocument('spreadsheet');
    if (!file) return;
    const showShare = (share: number): void => setProgress({ fileName: file.name, share });
    showShare(0);
    await readSource(file.name, { fileId: await uploadFile(file, showShare) });
  }

  return {
    ...progress,
    question,
    pick: () => void pickAndRead().catch(error => setProgress({ refusal: asRefusal(error) })),
    answer(choice) {
      const { fileName, source } = progress;
      if (source && question) void readSource(fileName, { ...source, [question.about]: choice });
    },
  };
}
