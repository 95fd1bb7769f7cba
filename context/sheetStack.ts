import {
    createElement,
    createRef,
    type ComponentType,
    type ReactElement,
    type RefObject,
} from 'react';

import { createStore, type ReadonlyStore } from '@/engine/store';

export type SheetEntry = {
    id: number;
    element: ReactElement;
    /** Set by `SheetFrame` while the native sheet is mounted. */
    handleRef: RefObject<{ dismiss: () => Promise<void> } | null>;
    /** Dismisses this sheet and those above it. Resolves when they have left the screen. */
    closeSheet: () => Promise<void>;
    /** Removes the entry from the stack after its native sheet is dismissed. */
    removeSheet: () => void;
};

export type SheetStack = {
    entries: ReadonlyStore<SheetEntry[]>;
    /**
     * Shows `sheet`, a component that renders a `SheetFrame`, above any open sheets. Resolves when
     * it has been dismissed.
     */
    openSheet: <Props extends object>(
        sheet: ComponentType<Props>,
        props: NoInfer<Props>,
    ) => Promise<void>;
    /** Await it before navigating, or iOS keeps a sheet that blocks touches. */
    closeAllSheets: () => Promise<void>;
};

export const createSheetStack = (): SheetStack => {
    const entries = createStore<SheetEntry[]>([]);
    let nextId = 1;

    const pushEntry = (element: ReactElement, onRemoved: () => void): void => {
        let dismissal: Promise<void> | undefined;

        const entry: SheetEntry = {
            id: nextId++,
            element,
            handleRef: createRef(),
            removeSheet: () => {
                entries.setState(entries.getState().filter((other) => other !== entry));
                onRemoved();
            },
            closeSheet: async () => {
                const closingEntries = entries.getState().filter(({ id }) => id >= entry.id);
                if (!closingEntries.includes(entry)) return;

                dismissal ??= entry.handleRef.current?.dismiss();
                await dismissal;
                closingEntries.forEach(({ removeSheet }) => removeSheet());
            },
        };
        entries.setState([...entries.getState(), entry]);
    };

    return {
        entries,

        openSheet: async (sheet, props) => {
            const isRepeatedPress = entries.getState().at(-1)?.element.type === sheet;
            if (isRepeatedPress) return;
            await new Promise<void>((resolve) => pushEntry(createElement(sheet, props), resolve));
        },

        closeAllSheets: async () => {
            await entries.getState().at(0)?.closeSheet();
        },
    };
};
