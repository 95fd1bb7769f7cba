import { use, useMemo } from 'react';

import { SheetEntryContext, SheetStackContext } from '@/context/SheetContext';
import type { SheetStack } from '@/context/sheetStack';
import { useRequiredContext } from '@/hooks/useRequiredContext';

export type Sheets = Pick<SheetStack, 'openSheet' | 'closeAllSheets'> & {
    /** Closes the enclosing sheet, or from a screen the top one. Resolves on dismissal. */
    closeSheet: () => Promise<void>;
};

export const useSheets = (): Sheets => {
    const stack = useRequiredContext(SheetStackContext);
    const enclosingEntry = use(SheetEntryContext);

    return useMemo<Sheets>(
        () => ({
            openSheet: stack.openSheet,
            closeAllSheets: stack.closeAllSheets,
            closeSheet: async () => {
                await (enclosingEntry ?? stack.entries.getState().at(-1))?.closeSheet();
            },
        }),
        [stack, enclosingEntry],
    );
};
