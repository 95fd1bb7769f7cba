import { createTestWorld } from '@/sync/testing/testWorld';

describe('queued settings', () => {
    const SEA = { id: 'sea', name: 'Sea', swatches: ['#1971C2'] };

    test('show at once and reach the others after a restart', async () => {
        const world = createTestWorld();
        const { drawingId, ada, ben } = await world.startSharedDrawing();
        await ada.setOnline(false);
        await ada.library.renameDrawing(drawingId, 'Lighthouse');
        await ada.library.setDefaultPalette(drawingId, SEA);
        const expected = { title: 'Lighthouse', defaultPalette: SEA };
        expect(ada.getSummary(drawingId)).toMatchObject({ ...expected, pendingCount: 1 });
        ada.restart();

        await ada.setOnline(true);
        await world.clock.advanceTime(1_000);

        expect(ben.getSummary(drawingId)).toMatchObject(expected);
        expect(ada.getSummary(drawingId)).toMatchObject({ ...expected, pendingCount: 0 });
    });

    test('keep a rename that is made while the previous one is in flight', async () => {
        const world = createTestWorld();
        const { drawingId, ada } = await world.startSharedDrawing();
        ada.conditions.getDelays = () => [100];

        await ada.library.renameDrawing(drawingId, 'First');
        await ada.library.renameDrawing(drawingId, 'Second');
        await world.clock.advanceTime(1_000);

        expect(world.server.getDrawing(drawingId).settings.title).toBe('Second');
        expect(ada.getSummary(drawingId)?.title).toBe('Second');
    });

    test("give way to the server's title when it refuses them", async () => {
        const world = createTestWorld();
        const { drawingId, ada } = await world.startSharedDrawing();

        await ada.library.renameDrawing(drawingId, '');
        await world.clock.advanceTime(1_000);

        expect(ada.getSummary(drawingId)).toMatchObject({ title: 'Harbor', pendingCount: 0 });
    });

    test("leave an editor's default palette on the device", async () => {
        const world = createTestWorld();
        const { drawingId, ben } = await world.startSharedDrawing();

        await ben.library.setDefaultPalette(drawingId, SEA);
        await ben.library.refreshDrawings();

        expect(ben.getSummary(drawingId)?.defaultPalette).toEqual(SEA);
        expect(ben.network.getRequests('updateDrawing')).toEqual([]);
    });
});
