import { getData, type ApiClient } from '@/api/client';
import { getAllItems } from '@/api/pagination';
import type { Schemas } from '@/api/types';

/** `includeFormer` adds those who left or were removed, and is for the owner only. */
export const getParticipants = (
    api: ApiClient,
    drawingId: string,
    includeFormer: boolean,
): Promise<Schemas['Participant'][]> =>
    getAllItems((cursor) =>
        getData(
            api.GET('/drawings/{drawingId}/participants', {
                params: { path: { drawingId }, query: { includeFormer, cursor } },
            }),
        ),
    );
