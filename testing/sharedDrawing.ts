import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';
import type { Member } from '@/context/authStore';
import type { DeviceServices } from '@/services/types';
import { buildMember, buildRemoteDrawing } from '@/testing/builders';
import type { RouteHandler } from '@/testing/fakeHttpServer';
import { startApp } from '@/testing/renderApp';
import { advanceTime } from '@/testing/timers';

export const DRAWING_ID = randomUUID();
/** The drawing's path in the API and in the router. */
export const DRAWING_PATH = `/drawings/${DRAWING_ID}`;

/** The signed-in user. */
export const ada = buildMember({ username: 'ada' });
export const bo = buildMember({ username: 'bo' });

export const buildPage = <Item>(items: Item[], nextCursor: string | null = null) => ({
    items,
    nextCursor,
});

export const buildParticipant = (
    { id, username, cursorColor, createdAt }: Member,
    overrides: Partial<Schemas['Participant']> = {},
): Schemas['Participant'] => ({
    drawingId: DRAWING_ID,
    userId: id,
    username,
    cursorColor,
    role: 'editor',
    status: 'active',
    removed: overrides.status === 'removed',
    isAccountDeleted: false,
    joinedAt: createdAt,
    ...overrides,
});

/** Creates the routes of a server on which `ada` can block and unblock `bo`. */
export const createBlockHandlers = ({ isBlocked = false } = {}): Record<string, RouteHandler> => ({
    'GET /blocks': () => buildPage(isBlocked ? [{ userId: bo.id, username: bo.username }] : []),
    [`PUT /blocks/${bo.id}`]: () => {
        isBlocked = true;
    },
    [`DELETE /blocks/${bo.id}`]: () => {
        isBlocked = false;
    },
});

export type SharedDrawingOptions = {
    url?: string;
    drawing?: Partial<Schemas['Drawing']>;
    handlers?: Record<string, RouteHandler>;
    services?: Partial<DeviceServices>;
    isOnline?: boolean;
};

/** Shows `ada` a drawing that she shares with `bo`. By default she owns it and is on Canvas. */
export const renderSharedDrawing = async ({
    url = DRAWING_PATH,
    drawing: fields,
    handlers,
    services,
    isOnline = true,
}: SharedDrawingOptions = {}) => {
    const drawing = buildRemoteDrawing({ id: DRAWING_ID, ...fields });
    const participants = [
        buildParticipant(ada, { role: drawing.role }),
        buildParticipant(bo, { role: drawing.role === 'owner' ? 'editor' : 'owner' }),
    ];
    const app = await startApp({
        member: ada,
        services,
        handlers: {
            'GET /drawings': () => buildPage([drawing]),
            [`GET ${DRAWING_PATH}`]: () => drawing,
            [`GET ${DRAWING_PATH}/participants`]: () => buildPage(participants),
            [`GET ${DRAWING_PATH}/messages`]: () => buildPage([]),
            ...createBlockHandlers(),
            ...handlers,
        },
    });
    await app.addOnlineDrawing(drawing);
    app.server.setOnline(isOnline);
    app.realtime.setConnected(isOnline);
    const router = await app.renderUrl(url);
    await advanceTime(100);
    return { ...app, ...router, drawing };
};
