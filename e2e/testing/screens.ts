import { expect, type Locator, type Page } from '@playwright/test';

import { readSignInCode } from '@/e2e/testing/accounts';

export const getButton = (scope: Page | Locator, name: string | RegExp) =>
    scope.getByRole('button', { name, exact: true });

export const getSheet = (page: Page, title: string) =>
    page.getByRole('dialog', { name: title, exact: true });

export const openTab = (page: Page, name: 'Home' | 'Community' | 'Palettes' | 'Account') =>
    page.getByRole('tab', { name }).tap();

/** Locates a drawing on Home. */
export const getDrawingCard = (page: Page, title: string) =>
    page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

/** Holds a finger on `target` until `result` is visible. */
export const longPressUntil = async (target: Locator, result: Locator) => {
    await target.tap({ trial: true });
    const { x, y, width, height } = (await target.boundingBox())!;
    const session = await target.page().context().newCDPSession(target.page());
    await session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [{ x: x + width / 2, y: y + height / 2 }],
    });
    await expect(result).toBeVisible();
    await session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
};

/** Completes the email and code steps of the open Sign-in screen. */
export const submitEmailAndCode = async (page: Page, email: string) => {
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await getButton(page, 'Send code').tap();

    const codeField = page.getByRole('textbox', { name: '6-digit code' });
    await expect(codeField).toBeVisible();
    await codeField.fill(await readSignInCode(email));
};
