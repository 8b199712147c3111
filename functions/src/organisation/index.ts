import { saveBrandingCall, saveSettingsCall } from '../../../domain/organisation/contracts';
import { serve, type Feature } from '../common/feature';
import { saveBranding, saveSettings } from './saveOrganisation';

export const organisation: Feature = {
  useCases: [serve(saveBrandingCall, saveBranding), serve(saveSettingsCall, saveSettings)],
};
