import { useSyncExternalStore } from 'react';

import type { ReadonlyDocument } from '@/engine/document/types';
import { isContentOffscreen } from '@/engine/viewport/framing';

import type { CanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';
import { useStore } from '@/hooks/useStore';

/** Returns true while `document` has visible content and the resting camera shows none of it. */
export const useIsContentOffscreen = (
    document: ReadonlyDocument,
    camera: CanvasCamera,
): boolean => {
    const viewport = useStore(camera.restingViewport);
    return useSyncExternalStore(
        document.subscribe,
        () => viewport !== null && isContentOffscreen(document, viewport),
    );
};
