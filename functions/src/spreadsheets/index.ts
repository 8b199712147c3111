import {
  exportRecordsCall,
  exportTableCall,
  listImportColumnsCall,
  listImportKindsCall,
  listRefusedRowsCall,
  previewImportCall,
  startImportCall,
} from '../../../domain/spreadsheets/contracts';
import { serve, type Feature } from '../common/feature';
import { exportRecords } from './exportRecords';
import { exportTable } from './exportTable';
import { importJob } from './importing/importJob';
import { listImportColumns, listImportKinds, listRefusedRows } from './importLists';
import { previewImport } from './previewImport';
import { startImport } from './startImport';

export const spreadsheets: Feature = {
  useCases: [
    serve(exportTableCall, exportTable),
    serve(exportRecordsCall, exportRecords),
    serve(listImportKindsCall, listImportKinds),
    serve(listImportColumnsCall, listImportColumns),
    serve(listRefusedRowsCall, listRefusedRows),
    serve(previewImportCall, previewImport),
    serve(startImportCall, startImport),
  ],
  jobs: [importJob],
};
