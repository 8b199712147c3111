import type { Page } from '@playwright/test';
import { TEST_CARDS, type TestCard } from '../../../dev/payments/testCards';
import { PAYMENT_METHODS } from '../../../domain/payments/paymentMethod';
import { field } from '../support/steps';

export const EVERY_METHOD = { settings: { allowedPayments: [...PAYMENT_METHODS] } };

export async function enterCard(page: Page, card: TestCard) {
  await field(page, 'Card number').fill(TEST_CARDS[card]);
  await field(page, 'Expiry').fill(`12${(new Date().getFullYear() + 2) % 100}`);
  await field(page, 'Security code').fill('123');
  await field(page, 'Name on card').fill('Maya Rep');
}

export const invoiceDetail = (page: Page) => page.getByRole('region', { name: 'Invoice detail' });

export const invoiceStatus = (page: Page) => page.getByRole('status', { name: 'Invoice status' });
