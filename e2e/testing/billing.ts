import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { redeemReceipt } from '@/api/actions/redeemReceipt';
import type { Account } from '@/e2e/testing/accounts';

export const grantPro = ({ api }: Account) => redeemReceipt(api, `dev-pro:${randomUUID()}`);

export const getPaywall = (page: Page) => page.getByRole('heading', { name: 'Lineflock Pro' });

export const buyPro = (page: Page) => page.getByRole('button', { name: /^Get Pro for/ }).tap();
