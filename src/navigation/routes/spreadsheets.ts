import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { ADMINS } from '../../../domain/users/user';
import type { ImportParams } from '../../modules/spreadsheets/services/importParams';
import { route, type Route } from '../route';

declare global {
  interface ScreenParams {
    Spreadsheets: object;
    Import: ImportParams;
  }
}

export const SPREADSHEET_ROUTES: Route[] = [
  route('Spreadsheets', {
    title: 'Spreadsheets',
    path: 'admin/spreadsheets',
    place: 'admin',
    roles: ADMINS,
    admin: { group: 'Company', description: 'Import and export', icon: FileSpreadsheet },
    load: async () =>
      (await import('../../modules/spreadsheets/screens/SpreadsheetsScreen')).SpreadsheetsScreen,
  }),
  route('Import', {
    title: 'Import',
    path: 'admin/spreadsheets/:kind',
    place: 'admin',
    roles: ADMINS,
    load: async () =>
      (await import('../../modules/spreadsheets/screens/ImportScreen')).ImportScreen,
  }),
];
