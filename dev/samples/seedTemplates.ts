import type { SeededCompany } from './SeededCompany';

export const seedTemplates: (seeded: SeededCompany) => Promise<void> = async () => {};
