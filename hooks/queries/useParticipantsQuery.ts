import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getParticipants } from '@/api/queries/getParticipants';
import type { Schemas } from '@/api/types';
import { getRoomQueryKey } from '@/context/roomQueries';
import { useRuntime } from '@/hooks/useRuntime';

export const useParticipantsQuery = (
    drawingId: string,
    { includeFormer = false } = {},
): UseQueryResult<Schemas['Participant'][]> => {
    const { api } = useRuntime();

    return useQuery({
        queryKey: [...getRoomQueryKey(drawingId, 'participants'), { includeFormer }],
        queryFn: () => getParticipants(api, drawingId, includeFormer),
    });
};
