import { getEditTarget } from '@/sync/replica/replicaState';
import { runSimulation } from '@/sync/testing/simulation';
import { getContent } from '@/sync/testing/testWorld';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 60);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

jest.setTimeout(60_000);

describe.each(SEEDS)('three clients under random faults, seed %i', (seed) => {
    let result: Awaited<ReturnType<typeof runSimulation>> | null;

    beforeAll(async () => {
        result = await runSimulation(seed);
    });

    afterAll(() => {
        result = null;
    });

    test('every persisted edit is in the log exactly once and in order, or is kept as failed', () => {
        const { drawingId, users, log } = result!;
        for (const { device, persistedChangeSets } of users) {
            const loggedEdits = log
                .filter(({ userId }) => userId === device.userId)
                .map(({ changeSetId, type, pathId }) => `${changeSetId} ${type} ${pathId}`);
            const persistedEdits = persistedChangeSets.flatMap(({ id, edits }) =>
                edits.map((edit) => `${id} ${edit.type} ${getEditTarget(edit)}`),
            );

            expect(loggedEdits).toEqual(
                persistedEdits.filter((edit) => loggedEdits.includes(edit)),
            );
            expect(device.getSummary(drawingId)).toMatchObject({
                pendingCount: 0,
                failedCount: persistedEdits.length - loggedEdits.length,
            });
            if (!result!.hasRejections) expect(loggedEdits).toEqual(persistedEdits);
        }
    });

    test('every client equals the server', async () => {
        const { world, drawingId, users } = result!;
        for (const { device } of users) {
            const session = await device.openDrawing(drawingId);

            expect(getContent(session)).toEqual(world.getServerContent(drawingId));
        }
    });

    test("every client's storage alone equals the server", async () => {
        const { world, drawingId, users } = result!;
        for (const { device, restartApp, violations } of users) {
            await device.setOnline(false);
            restartApp();
            const session = await device.openDrawing(drawingId);

            expect(getContent(session)).toEqual(world.getServerContent(drawingId));
            expect(violations).toEqual([]);
        }
    });
});
