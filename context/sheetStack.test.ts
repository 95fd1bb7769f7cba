import { createSheetStack } from '@/context/sheetStack';

const MenuSheet = () => null;
const ConfirmSheet = () => null;

const openMenu = () => {
    const stack = createSheetStack();
    const dismissal = stack.openSheet(MenuSheet, {});
    const [entry] = stack.entries.getState();
    return { stack, entry, dismissal };
};

it('opens a sheet once when its button is pressed twice', () => {
    const { stack } = openMenu();

    void stack.openSheet(MenuSheet, {});

    expect(stack.entries.getState()).toHaveLength(1);
});

it('resolves openSheet when the user swipes the sheet away', async () => {
    const { entry, dismissal } = openMenu();

    entry.removeSheet();

    await expect(dismissal).resolves.toBeUndefined();
});

it('closes the sheets above a closed sheet', async () => {
    const { stack, entry } = openMenu();
    void stack.openSheet(ConfirmSheet, {});

    await entry.closeSheet();

    expect(stack.entries.getState()).toEqual([]);
});

it('keeps the sheets below a closed sheet', async () => {
    const { stack, entry } = openMenu();
    void stack.openSheet(ConfirmSheet, {});

    await stack.entries.getState()[1].closeSheet();

    expect(stack.entries.getState()).toEqual([entry]);
});

it('leaves a newer sheet open when a removed sheet is closed again', async () => {
    const { stack, entry } = openMenu();
    entry.removeSheet();
    void stack.openSheet(ConfirmSheet, {});

    await entry.closeSheet();

    expect(stack.entries.getState()).toHaveLength(1);
});

it('keeps a sheet mounted until its native dismissal has finished', async () => {
    const { stack, entry } = openMenu();
    entry.handleRef.current = { dismiss: () => new Promise(() => {}) };

    void stack.closeAllSheets();
    await Promise.resolve();

    expect(stack.entries.getState()).toEqual([entry]);
});
