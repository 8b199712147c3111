import {
  deleteCampaignCall,
  reopenCampaignCall,
  saveCampaignCall,
  stageCampaignCall,
  submitCampaignCall,
} from '../../../domain/campaigns/contracts';
import { serve, type Feature } from '../common/feature';
import { deleteCampaign, reopenCampaign, saveCampaign } from './drafts';
import { stageCampaign, stagingJob } from './stagingJob';
import { submitCampaign } from './submitCampaign';

export const campaigns: Feature = {
  useCases: [
    serve(saveCampaignCall, saveCampaign),
    serve(deleteCampaignCall, deleteCampaign),
    serve(reopenCampaignCall, reopenCampaign),
    serve(stageCampaignCall, stageCampaign),
    serve(submitCampaignCall, submitCampaign),
  ],
  jobs: [stagingJob],
};
