import type { SeededCompany } from './SeededCompany';

export const seedCampaign: (seeded: SeededCompany) => Promise<void> = async () => {};
