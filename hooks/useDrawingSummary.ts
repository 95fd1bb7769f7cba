import { useRuntime } from '@/hooks/useRuntime';
import { useStore } from '@/hooks/useStore';
import type { DrawingSummary } from '@/sync/library/types';
import { findDrawing } from '@/util/drawings';

export const useDrawingSummary = (drawingId: string): DrawingSummary | undefined =>
    useStore(useRuntime().library.state, (state) => findDrawing(state, drawingId));
