import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type { Schemas } from '@/api/types';
import { PERSISTED_QUERY_OPTIONS } from '@/context/queryCache';
import { useRuntime } from '@/hooks/useRuntime';

type LocalChatState = {
    draft: string;
    lastReadSequenceNumber: number;
    /** Messages that the server has not acknowledged. A retry reuses the id. */
    unsentMessages: Schemas['SendMessageRequest'][];
};

const INITIAL_STATE: LocalChatState = { draft: '', lastReadSequenceNumber: 0, unsentMessages: [] };

type UpdateValue<Value> = (getNextValue: (value: Value) => Value) => void;

/**
 * Like `useState`, for one field of a chat's state on this device. It lives in the persisted query
 * cache, which is kept per user and erased at sign-out.
 */
export const useLocalChatState = <Field extends keyof LocalChatState>(
    drawingId: string,
    field: Field,
): [LocalChatState[Field], UpdateValue<LocalChatState[Field]>] => {
    type Value = LocalChatState[Field];
    const { queryClient } = useRuntime();
    const queryKey = useMemo(() => ['localChatState', drawingId, field], [drawingId, field]);
    const { data } = useQuery<Value>({ ...PERSISTED_QUERY_OPTIONS, queryKey, queryFn: skipToken });

    const updateValue = useCallback<UpdateValue<Value>>(
        (getNextValue) => {
            const value = queryClient.getQueryData<Value>(queryKey) ?? INITIAL_STATE[field];
            queryClient.setQueryData(queryKey, getNextValue(value));
        },
        [queryClient, queryKey, field],
    );

    return [data ?? INITIAL_STATE[field], updateValue];
};
