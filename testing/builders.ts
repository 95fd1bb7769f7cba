import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';
import type { Member } from '@/context/authStore';
import { CANVAS_SIZE } from '@/engine/constants';
import { createLayers } from '@/engine/document/layers';

export const buildMember = (overrides: Partial<Member> = {}): Member => ({
    id: randomUUID(),
    email: 'ada@example.com',
    username: 'ada',
    cursorColor: '#D6336C',
    isPro: false,
    proExpiresAt: null,
    isSuspended: false,
    createdAt: new Date().toISOString(),
    ...overrides,
});

export const buildLayers = () => createLayers(randomUUID, (number) => `Layer ${number}`);

/** Builds an empty online drawing as the server returns it. */
export const buildRemoteDrawing = (
    overrides: Partial<Schemas['Drawing']> = {},
): Schemas['Drawing'] => {
    const { id = randomUUID() } = overrides;
    const timestamp = new Date().toISOString();

    return {
        id,
        ownerId: randomUUID(),
        title: 'Harbor',
        mode: 'online',
        width: CANVAS_SIZE,
        height: CANVAS_SIZE,
        role: 'owner',
        visibility: 'private',
        newcomerRole: 'editor',
        joinCode: 'K7M2QX',
        defaultPaletteId: null,
        defaultPalette: null,
        layers: buildLayers().map((layer) => ({ ...layer, drawingId: id })),
        sequenceNumber: 0,
        participantCount: 1,
        pathCount: 0,
        imageCount: 0,
        thumbnailUrl: null,
        createdAt: timestamp,
        updatedAt: timestamp,
        ...overrides,
    };
};
