import { useRuntime } from '@/hooks/useRuntime';
import { useStore } from '@/hooks/useStore';
import type { DrawingSummary } from '@/sync/library/types';

export const useDrawingSummary = (drawingId: string): DrawingSummary | undefined =>
    useStore(useRuntime().library.state, ({ drawings }) =>
        drawings.find(({ id }) => id === drawingId),
    );
