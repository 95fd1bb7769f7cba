import { randomUUID } from 'node:crypto';

import { waitUntilSynced } from '@/api/realtime/testing/nodeClient';
import {
    addPath,
    buildPath,
    commitEdit,
    type RoomClient,
    waitForPath,
} from '@/cluster/testing/room';
import { waitUntil } from '@/cluster/testing/waitUntil';
import { createRandom } from '@/engine/testing/random';
import type { OperationResult } from '@/sync/protocol/types';

const EDIT_INTERVAL_MS = 30;
const MAX_EDIT_COUNT = 5_000;
/** All clients update and delete these paths, so equal content requires an equal order. */
const CONTENDED_PATH_COUNT = 5;

/** Returns a list that grows by each result that the server sends to an `op` call of `client`. */
const recordAcknowledgements = ({ realtime }: RoomClient) => {
    const results: OperationResult[] = [];
    const sendRequest = realtime.sendRequest;
    realtime.sendRequest = async (name, payload) => {
        const response = await sendRequest(name, payload);
        if (name === 'op') results.push(...(response as OperationResult[]));
        return response;
    };
    return results;
};

/** Makes `clients` edit their drawing in rotation, one operation at a time, until stopped. */
export const startWorkload = (clients: readonly RoomClient[]) => {
    const random = createRandom(1);
    const contendedPathIds = Array.from({ length: CONTENDED_PATH_COUNT }, () => randomUUID());
    const acknowledgements = clients.map(recordAcknowledgements);
    let editCount = 0;

    const commitNextEdit = () => {
        const client = clients[editCount % clients.length];
        const pathId = contendedPathIds[Math.floor(random() * CONTENDED_PATH_COUNT)];
        const choice = random();
        editCount += 1;
        if (choice < 0.6) addPath(client);
        else if (choice < 0.7) commitEdit(client, { type: 'delete', pathId });
        else {
            const path = buildPath(client, { id: pathId, z: editCount });
            commitEdit(client, { type: 'update', path });
        }
        if (editCount === MAX_EDIT_COUNT) clearInterval(timer);
    };

    const timer = setInterval(commitNextEdit, EDIT_INTERVAL_MS);

    return {
        getEditCount: () => editCount,
        getAcknowledgements: () => acknowledgements.flat(),
        /** Resolves when the server has acknowledged one more operation of every client. */
        waitForProgress: async () => {
            const startCounts = acknowledgements.map((results) => results.length);
            await waitUntil('every client has a new acknowledgement', () =>
                acknowledgements.every((results, index) => results.length > startCounts[index]),
            );
        },
        stop: () => clearInterval(timer),
        /** Stops, and resolves when every client has confirmed the whole log. */
        drainQueues: async () => {
            clearInterval(timer);
            await Promise.all(clients.map(({ session }) => waitUntilSynced(session)));
            // Clients confirm in sequence order, so one that has the last operation has all.
            const lastPathId = addPath(clients[0]);
            editCount += 1;
            await waitUntilSynced(clients[0].session);
            await Promise.all(clients.map((client) => waitForPath(client, lastPathId)));
        },
    };
};

export type Workload = ReturnType<typeof startWorkload>;
