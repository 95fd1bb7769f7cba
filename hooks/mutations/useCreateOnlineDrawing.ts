import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createDrawing } from '@/api/actions/createDrawing';
import type { Schemas } from '@/api/types';
import { useRuntime } from '@/hooks/useRuntime';

export const useCreateOnlineDrawing = (): UseMutationResult<
    void,
    Error,
    Schemas['CreateDrawingRequest']
> => {
    const { api, library } = useRuntime();

    return useMutation({
        mutationFn: async (request) =>
            library.recordOnlineDrawing(await createDrawing(api, request)),
    });
};
