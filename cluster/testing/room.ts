import { randomUUID } from 'node:crypto';

import { getPaths } from '@/api/queries/getPaths';
import {
    type NodeClient,
    type NodeSession,
    startNodeClient,
} from '@/api/realtime/testing/nodeClient';
import { waitUntil } from '@/cluster/testing/waitUntil';
import type { PathProperties } from '@/engine/document/paths';
import type { Edit } from '@/engine/document/types';
import { createTestPath, type Position } from '@/engine/testing/paths';
import type { CurrentUser } from '@/sync/library/types';
import { decodeLayers } from '@/sync/protocol/drawings';
import { decodePath } from '@/sync/protocol/operations';
import { getDocument, sortById } from '@/sync/testing/testWorld';

export type RoomClient = NodeClient & { session: NodeSession };

const openClients: NodeClient[] = [];
const openSessions: NodeSession[] = [];

export const closeClients = async () => {
    openSessions.splice(0).forEach((session) => session.close());
    await Promise.all(openClients.splice(0).map(({ library }) => library.setCurrentUser(null)));
};

/** Opens a new drawing of the first user for all `users`, who connect to `urls` in rotation. */
export const openRoom = async (users: readonly CurrentUser[], urls: readonly string[]) => {
    const clients = await Promise.all(
        users.map(async (user, index) => {
            const client = await startNodeClient(urls[index % urls.length], user);
            openClients.push(client);
            return client;
        }),
    );
    const { id, joinCode } = await clients[0].createDrawing();
    for (const client of clients.slice(1)) await client.joinDrawing(joinCode);
    return Promise.all(
        clients.map(async (client) => {
            const session = await client.openDrawing(id);
            openSessions.push(session);
            return { ...client, session };
        }),
    );
};

export const commitEdit = ({ session }: RoomClient, edit: Edit) =>
    session.commitChangeSet({ id: randomUUID(), edits: [edit] });

export const buildPath = (
    { session }: RoomClient,
    properties: Partial<PathProperties> = {},
    positions?: readonly Position[],
) => {
    const layerId = getDocument(session).getLayers()[0].id;
    return createTestPath({ id: randomUUID(), layerId, ...properties }, positions);
};

/** Draws a stroke and returns its id. */
export const addPath = (client: RoomClient, properties: Partial<PathProperties> = {}) => {
    const path = buildPath(client, properties);
    commitEdit(client, { type: 'add', path });
    return path.id;
};

export const waitForPath = ({ session }: RoomClient, pathId: string) =>
    waitUntil(`path ${pathId} arrives`, () => session.status.getState().document?.getPath(pathId));

/** Returns the server's paths and layers in the form of `getContent`. */
export const fetchServerContent = async ({ api, session }: RoomClient) => {
    let page = await getPaths(api, session.drawingId);
    const layers = decodeLayers(page.layers ?? []);
    const items = [...page.items];
    while (page.nextCursor) {
        page = await getPaths(api, session.drawingId, page.nextCursor);
        items.push(...page.items);
    }
    return { paths: sortById(items.map((item) => decodePath(item.id, item))), layers };
};
