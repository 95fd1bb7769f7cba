import { expect, type Page } from '@playwright/test';

import { createLine, dragFingers, waitForCanvas } from '@/e2e/testing/canvasTouches';
import { getButton, getDrawingCard, getSheet } from '@/e2e/testing/screens';

type ToolLabel = 'Pen' | 'Eraser' | 'Select' | 'Edit points' | 'Shape';

/** Starts on Home. */
export const openNewOfflineDrawing = async (page: Page) => {
    await getButton(page, 'New offline drawing').tap();
    await waitForCanvas(page);
};

/** Starts on Home. */
export const openDrawing = async (page: Page, title: string) => {
    await getDrawingCard(page, title).tap();
    await waitForCanvas(page);
};

/** Waits until the open online drawing is connected and has no pending edits. */
export const expectSynced = (page: Page) =>
    expect(page.getByText('Synced', { exact: true })).toBeVisible();

export const selectTool = (page: Page, label: ToolLabel) =>
    getButton(page.getByRole('toolbar'), label).tap();

/** Locates a shape kind, an eraser mode, a layer or a palette. */
export const getOption = (page: Page, name: string) =>
    page.getByRole('radio', { name, exact: true });

export const getSwatch = (page: Page, color: string) =>
    page.getByRole('radio', { name: color }).last();

/** Drags the slider named `name` to `fraction` of its track. */
export const dragSlider = async (page: Page, name: string, fraction: number) => {
    const slider = page.getByRole('slider', { name, exact: true });
    await slider.hover({ trial: true });
    const { x, y, width, height } = (await slider.boundingBox())!;
    const centerY = y + height / 2;
    await dragFingers(
        page,
        createLine([x + width / 2, centerY], [x + width * fraction, centerY], 4),
    );
};

export const chooseMenuItem = async (page: Page, name: string | RegExp) => {
    await getButton(page, 'Menu').tap();
    await getButton(page.getByRole('dialog'), name).tap();
};

export const closeSheet = async (page: Page) => {
    await getButton(page.getByRole('dialog'), 'Close').tap();
    await expect(page.getByRole('dialog')).toBeHidden();
};

/** Taps the named controls of the Layers sheet, such as `Layer 2` and `Lock Layer 2`. */
export const changeLayers = async (page: Page, ...controlNames: string[]) => {
    await getButton(page, 'Layers').tap();
    for (const name of controlNames) {
        await getOption(page, name).or(getButton(page, name)).tap();
    }
    await closeSheet(page);
};

/** `color` is a swatch of the active palette. */
export const setFillColor = async (page: Page, color: string) => {
    await getButton(page, 'Fill').tap();
    await getSheet(page, 'Fill').getByRole('radio', { name: color }).tap();
    await waitForCanvas(page);
};
