import { createContext } from 'react';

import type { SheetEntry, SheetStack } from '@/context/sheetStack';

export const SheetStackContext = createContext<SheetStack | null>(null);
SheetStackContext.displayName = 'SheetStackContext';

/** The sheet that encloses a component, or null on a screen. */
export const SheetEntryContext = createContext<SheetEntry | null>(null);
SheetEntryContext.displayName = 'SheetEntryContext';
