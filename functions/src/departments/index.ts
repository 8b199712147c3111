import { saveDepartmentCall } from '../../../domain/departments/contracts';
import { serve, type Feature } from '../common/feature';
import { saveDepartment } from './saveDepartment';

export const departments: Feature = { useCases: [serve(saveDepartmentCall, saveDepartment)] };
