import { act } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';
import { pressButton } from '@/testing/queries';
import {
    bo,
    buildPage,
    DRAWING_ID,
    DRAWING_PATH,
    renderSharedDrawing,
} from '@/testing/sharedDrawing';
import { advanceTime } from '@/testing/timers';

export const HISTORY_ROUTE = `GET ${DRAWING_PATH}/messages`;

type ChatMessage = Schemas['ChatMessage'];
type App = Awaited<ReturnType<typeof renderSharedDrawing>>;

export const buildMessage = (sequenceNumber: number, text: string, author = bo): ChatMessage => ({
    id: randomUUID(),
    drawingId: DRAWING_ID,
    sequenceNumber,
    userId: author.id,
    username: author.username,
    text,
    sentAt: new Date(2026, 2, 4, 15, 30).toISOString(),
});

/** `history` is ordered as the server returns it, newest first. */
export const renderCanvasWithChat = (history: ChatMessage[] = []) =>
    renderSharedDrawing({ handlers: { [HISTORY_ROUTE]: () => buildPage(history) } });

export const openChat = async (history?: ChatMessage[]) => {
    const app = await renderCanvasWithChat(history);
    await pressButton(/^Chat/);
    return app;
};

export const receiveMessage = async ({ realtime }: App, message: ChatMessage) => {
    realtime.emitEvent('chat:message', message);
    await advanceTime(0);
};

export const reconnectSocket = async ({ realtime }: App) => {
    await act(() => realtime.setConnected(false));
    await act(() => realtime.setConnected(true));
};
