import { createTestWorld, getPaths } from '@/sync/testing/testWorld';

describe('accounts on one phone', () => {
    const queueStroke = async () => {
        const world = createTestWorld();
        const shared = await world.startSharedDrawing();
        await shared.ada.setOnline(false);
        return { world, ...shared, path: world.addPath(shared.adaSession) };
    };

    test('another participant neither sees nor sends the queue', async () => {
        const { world, drawingId, ada: phone } = await queueStroke();

        await phone.library.setCurrentUser({ id: 'ben', token: 'ben' });
        await phone.setOnline(true);

        expect(getPaths(await phone.openDrawing(drawingId))).toEqual([]);
        expect(phone.library.state.getState().pendingCount).toBe(0);
        expect(world.getLog(drawingId)).toEqual([]);
    });

    test('a guest sees no online drawing', async () => {
        const { ada, adaSession } = await queueStroke();

        await ada.library.setCurrentUser(null);

        expect(ada.getSummaries()).toEqual([]);
        expect(adaSession.status.getState().phase).toBe('missing');
    });

    test('the queue resumes when its user signs in again', async () => {
        const { world, ada, benSession, path } = await queueStroke();
        await ada.library.setCurrentUser(null);
        await ada.setOnline(true);

        await ada.library.setCurrentUser({ id: 'ada', token: 'ada:2' });
        await world.clock.advanceTime(0);

        expect(getPaths(benSession)).toEqual([path]);
    });

    test('a new token keeps the open document', async () => {
        const { ada, adaSession } = await queueStroke();
        const { document } = adaSession.status.getState();

        await ada.library.setCurrentUser({ id: 'ada', token: 'ada:2' });

        expect(adaSession.status.getState().document).toBe(document);
    });

    test("removeUserData removes that user's drawings and keeps the offline ones", async () => {
        const { drawingId, ada } = await queueStroke();
        const copy = await ada.library.saveOfflineCopy(drawingId);
        await ada.library.setCurrentUser(null);

        await ada.library.removeUserData('ada');

        expect([...ada.storage.rows.keys()].filter((key) => !key.includes(copy.drawingId))).toEqual(
            [],
        );
        expect(ada.getSummaries()).toMatchObject([{ id: copy.drawingId }]);
    });
});
