import { useSyncExternalStore } from 'react';

import type { Layer, ReadonlyDocument } from '@/engine/document/types';

/** Returns the layers from the bottom up. */
export const useLayers = (document: ReadonlyDocument): readonly Layer[] =>
    useSyncExternalStore(document.subscribe, document.getLayers);
