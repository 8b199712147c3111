import { exportTableCall } from '../../../domain/spreadsheets/contracts';
import { serve, type Feature } from '../common/feature';
import { exportTable } from './exportTable';

export const spreadsheets: Feature = { useCases: [serve(exportTableCall, exportTable)] };
