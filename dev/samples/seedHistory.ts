import type { SeededCompany } from './SeededCompany';

export const seedHistory: (seeded: SeededCompany) => Promise<void> = async () => {};
