import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { SheetEntryContext, SheetStackContext } from '@/context/SheetContext';
import { createSheetStack } from '@/context/sheetStack';
import { useStore } from '@/hooks/useStore';

/** Mounts every open sheet. A closed sheet is not mounted at all. */
const SheetHost = ({ children }: PropsWithChildren): ReactElement => {
    const [stack] = useState(createSheetStack);
    const entries = useStore(stack.entries);

    return (
        <SheetStackContext value={stack}>
            <TrueSheetProvider>
                {children}
                {entries.map((entry) => (
                    <SheetEntryContext key={entry.id} value={entry}>
                        {entry.element}
                    </SheetEntryContext>
                ))}
            </TrueSheetProvider>
        </SheetStackContext>
    );
};

export default SheetHost;
