import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Refusal } from '../../../../domain/calls/refusal';
import { exportTableCall } from '../../../../domain/spreadsheets/contracts';
import type { SheetFormat, Table } from '../../../../domain/spreadsheets/table';
import { callServer } from '../../../common/api/callServer';
import { downloadFile } from '../../../common/api/fileTransfer';
import { appServices } from '../../../services/appServices';

export type ExportSource =
  /** Made on the device. */
  | { table: () => Table | Promise<Table> }
  /** Made by a call that ends in `storeTable`. */
  | { makeFile: (format: SheetFormat) => Promise<{ fileId: string }> };

export function useExport(
  source: ExportSource,
  onShared: () => void,
): UseMutationResult<void, Refusal, SheetFormat> {
  return useMutation({
    async mutationFn(format: SheetFormat) {
      const { fileId } =
        'table' in source
          ? await callServer(exportTableCall, { table: await source.table(), format })
          : await source.makeFile(format);
      await appServices().files.shareFile(await downloadFile(fileId));
    },
    onSuccess: onShared,
  });
}
