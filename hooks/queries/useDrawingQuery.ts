import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getDrawing } from '@/api/queries/getDrawing';
import type { Schemas } from '@/api/types';
import { getRoomQueryKey } from '@/context/roomQueries';
import { useRuntime } from '@/hooks/useRuntime';

/** Loads the fields that a drawing's local summary lacks, such as `joinCode` and `visibility`. */
export const useDrawingQuery = (drawingId: string): UseQueryResult<Schemas['Drawing']> => {
    const { api } = useRuntime();

    return useQuery({
        queryKey: getRoomQueryKey(drawingId, 'drawing'),
        queryFn: () => getDrawing(api, drawingId),
    });
};
