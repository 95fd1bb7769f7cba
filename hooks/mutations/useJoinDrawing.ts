import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { joinDrawing } from '@/api/actions/joinDrawing';
import { hasErrorCode } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { COMMUNITY_KEY } from '@/hooks/queries/useCommunityQuery';
import { useRuntime } from '@/hooks/useRuntime';

/** Resolves with the drawing's id once it is in the library. */
export const useJoinDrawing = (): UseMutationResult<string, Error, Schemas['JoinRequest']> => {
    const { api, library, queryClient } = useRuntime();

    return useMutation({
        mutationFn: async (request) => {
            const drawing = await joinDrawing(api, request);
            await library.recordOnlineDrawing(drawing);
            return drawing.id;
        },
        onError: (error) => {
            if (hasErrorCode(error, 'drawing_not_found', 'blocked_by_owner')) {
                void queryClient.invalidateQueries({ queryKey: COMMUNITY_KEY });
            }
        },
    });
};
