import type { SampleOrg } from '../../dev/samples/SampleOrg';
import { followBrand } from '../../functions/src/templates/followBrand';

/** Gives a company its brand kit and the published starters, whose ids are `STARTER_IDS`. */
export const addStarters = (company: SampleOrg) => followBrand(company.context);
