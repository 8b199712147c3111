import type { SeededCompany } from './SeededCompany';

export const seedBilling: (seeded: SeededCompany) => Promise<void> = async () => {};
