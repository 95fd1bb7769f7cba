import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { cacheChatMessage } from '@/context/roomQueries';
import { useRuntime } from '@/hooks/useRuntime';

export const SEND_CHAT_MESSAGE_KEY = ['sendChatMessage'];

export const useSendChatMessage = (): UseMutationResult<
    Schemas['ChatMessage'],
    Error,
    Schemas['SendMessageRequest']
> => {
    const { realtime, queryClient } = useRuntime();

    return useMutation({
        mutationKey: SEND_CHAT_MESSAGE_KEY,
        mutationFn: (request) => realtime.sendRequest('chat:send', request),
        onSuccess: (message) => void cacheChatMessage(queryClient, message),
    });
};
