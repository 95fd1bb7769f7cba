import { useMutationState } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { Schemas } from '@/api/types';
import { useLocalChatState } from '@/hooks/chat/useLocalChatState';
import { SEND_CHAT_MESSAGE_KEY, useSendChatMessage } from '@/hooks/mutations/useSendChatMessage';
import { useChatMessagesQuery } from '@/hooks/queries/useChatMessagesQuery';
import { useServices } from '@/hooks/useServices';
import { ignoreError } from '@/sync/scheduling/tasks';

type SendRequest = Schemas['SendMessageRequest'];

export type UnsentMessage = {
    request: SendRequest;
    isSending: boolean;
    /** The failure of the last attempt. Null while sending, and after a restart of the app. */
    error: Error | null;
};

export type ChatOutbox = {
    unsentMessages: UnsentMessage[];
    sendText: (text: string) => void;
    /** Safe to repeat: the server stores a message id once. */
    sendRequest: (request: SendRequest) => void;
    removeRequest: (messageId: string) => void;
};

/** Keeps each of the user's messages on the device until the server is known to have it. */
export const useChatOutbox = (drawingId: string): ChatOutbox => {
    const { generateId } = useServices();
    const { data: messages } = useChatMessagesQuery(drawingId);
    const [requests, updateRequests] = useLocalChatState(drawingId, 'unsentMessages');
    const { mutateAsync: sendMessage } = useSendChatMessage();
    const attempts = useMutationState({ filters: { mutationKey: SEND_CHAT_MESSAGE_KEY } });
    const storedIds = useMemo(() => new Set(messages?.map(({ id }) => id)), [messages]);

    // A message whose acknowledgement was lost arrives with the history.
    useEffect(() => {
        updateRequests((current) => current.filter(({ id }) => !storedIds.has(id)));
    }, [storedIds, updateRequests]);

    const removeRequest = (messageId: string): void =>
        updateRequests((current) => current.filter(({ id }) => id !== messageId));

    const sendRequest = (request: SendRequest): void => {
        // A failure is reported through `attempts`.
        sendMessage(request).then(() => removeRequest(request.id), ignoreError);
    };

    const describeRequest = (request: SendRequest): UnsentMessage => {
        const attempt = attempts.findLast(
            ({ variables }) => (variables as SendRequest | undefined)?.id === request.id,
        );
        return { request, isSending: attempt?.status === 'pending', error: attempt?.error ?? null };
    };

    return {
        unsentMessages: requests.filter(({ id }) => !storedIds.has(id)).map(describeRequest),
        sendText: (text) => {
            const request = { id: generateId(), drawingId, text };
            sendRequest(request);
            updateRequests((current) => [...current, request]);
        },
        sendRequest,
        removeRequest,
    };
};
