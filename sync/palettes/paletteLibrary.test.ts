import { createPaletteLibrary } from '@/sync/palettes/paletteLibrary';
import type { PaletteRecord } from '@/sync/palettes/types';
import { ServerError } from '@/sync/serverError';
import { createFakeClock, waitForDelay } from '@/sync/testing/fakeClock';
import { createFakePaletteServer } from '@/sync/testing/fakePaletteServer';
import { buildErrorBody } from '@/sync/testing/fakeServer';
import { createFakeStorage } from '@/sync/testing/fakeStorage';

const SEA = { id: 'sea', name: 'Sea', swatches: ['#003049', '#0077B6'] };
const LATENCY_MS = 100;

let clock = createFakeClock();
let server = createFakePaletteServer();

beforeEach(() => {
    clock = createFakeClock();
    server = createFakePaletteServer();
});

/** Outlasts the longest backoff. */
const waitForSync = () => clock.advanceTime(60_000);

const getServerNames = (userId = 'ada') =>
    server.listPalettes(userId).flatMap(({ name, isDeleted }) => (isDeleted ? [] : [name]));

const startDevice = async (initialUserId: string | null, storage = createFakeStorage()) => {
    const network = { isOnline: true, checkRequest: jest.fn((_record?: PaletteRecord) => {}) };
    let currentUserId = initialUserId;
    const api = server.createApi(async (record) => {
        const userId = currentUserId!;
        if (!network.isOnline) throw new Error('The device is offline');
        network.checkRequest(record);
        await waitForDelay(clock, LATENCY_MS);
        return userId;
    });
    const library = createPaletteLibrary({ storage, api, clock });
    const switchUser = (userId: string | null) => {
        currentUserId = userId;
        library.setCurrentUser(userId);
        return waitForSync();
    };
    await switchUser(initialUserId);

    const getNames = () => library.state.getState().palettes.map(({ name }) => name);
    return { ...library, storage, network, switchUser, getNames };
};

/** Starts two offline devices of one user, which both have `SEA`. */
const startOfflinePair = async () => {
    const first = await startDevice('ada');
    await first.savePalette(SEA);
    await waitForSync();
    const second = await startDevice('ada');
    first.network.isOnline = second.network.isOnline = false;

    const reconnectDevices = async () => {
        for (const device of [second, first, second]) {
            device.network.isOnline = true;
            await Promise.all([device.refreshPalettes(), waitForSync()]);
        }
    };
    return { first, second, reconnectDevices };
};

describe('storage', () => {
    it('keeps a guest’s palette across a restart', async () => {
        const device = await startDevice(null);
        await device.savePalette(SEA);

        const restarted = await startDevice(null, device.storage);

        expect(restarted.state.getState().palettes).toMatchObject([SEA]);
    });

    it('rejects a save that cannot be written, and does not list it', async () => {
        const device = await startDevice(null);
        device.storage.faults.isDiskFull = true;

        await expect(device.savePalette(SEA)).rejects.toThrow('disk is full');

        expect(device.getNames()).toEqual([]);
    });

    it.each([
        ['a damaged row', '{"version":1,"id'],
        ['a row of a later format', JSON.stringify({ ...SEA, id: 'other', version: 2 })],
    ])('skips %s and leaves it in place', async (_, row) => {
        const device = await startDevice(null);
        await device.savePalette(SEA);
        device.storage.rows.set('palettes/guest/other', row);

        const restarted = await startDevice('ada', device.storage);

        expect(restarted.getNames()).toEqual(['Sea']);
        expect(device.storage.rows.get('palettes/guest/other')).toBe(row);
    });

    it('reports a failed read until a refresh succeeds', async () => {
        const storage = createFakeStorage();
        storage.faults.isReadFailing = true;
        const device = await startDevice(null, storage);
        expect(device.state.getState().phase).toBe('failed');

        storage.faults.isReadFailing = false;
        await device.refreshPalettes();

        expect(device.state.getState().phase).toBe('ready');
    });

    it('reads more palettes than one storage call may name', async () => {
        const device = await startDevice(null);
        for (let index = 0; index < 600; index++)
            await device.savePalette({ ...SEA, id: `${index}` });

        const restarted = await startDevice(null, device.storage);

        expect(restarted.getNames()).toHaveLength(600);
    });
});

describe('sync', () => {
    it('downloads every page of the account’s palettes', async () => {
        const first = await startDevice('ada');
        for (const name of 'abcde') await first.savePalette({ ...SEA, id: name, name });
        await waitForSync();

        const second = await startDevice('ada');

        expect(second.getNames().sort()).toEqual([...'abcde']);
    });

    it('sends an offline edit by itself when the server answers again', async () => {
        const device = await startDevice('ada');
        device.network.isOnline = false;
        await device.savePalette(SEA);
        await waitForSync();

        device.network.isOnline = true;
        await waitForSync();

        expect(getServerNames()).toEqual(['Sea']);
    });

    it('sends an offline deletion after a restart', async () => {
        const { first } = await startOfflinePair();
        await first.deletePalette(SEA.id);

        await startDevice('ada', first.storage);

        expect(getServerNames()).toEqual([]);
        expect(first.storage.rows.size).toBe(0);
    });

    it('keeps the later of two edits, although the earlier one arrives last', async () => {
        const { first, second, reconnectDevices } = await startOfflinePair();
        await first.savePalette({ ...SEA, name: 'Earlier' });
        await clock.advanceTime(1000);
        await second.savePalette({ ...SEA, name: 'Later' });

        await reconnectDevices();

        expect([first.getNames(), second.getNames()]).toEqual([['Later'], ['Later']]);
    });

    it('restores a palette that was edited after its deletion', async () => {
        const { first, second, reconnectDevices } = await startOfflinePair();
        await first.deletePalette(SEA.id);
        await clock.advanceTime(1000);
        await second.savePalette({ ...SEA, name: 'Edited' });

        await reconnectDevices();

        expect(first.getNames()).toEqual(['Edited']);
    });

    it('drops an edit that was made before the deletion', async () => {
        const { first, second, reconnectDevices } = await startOfflinePair();
        await first.savePalette({ ...SEA, name: 'Edited' });
        await clock.advanceTime(1000);
        await second.deletePalette(SEA.id);

        await reconnectDevices();

        expect(first.getNames()).toEqual([]);
    });

    it('replaces a version from a device whose clock is ahead', async () => {
        const updatedAt = clock.getTime() + 3_600_000;
        await server
            .createApi(async () => 'ada')
            .savePalette({ ...SEA, updatedAt, isDeleted: false, isPending: true });
        const device = await startDevice('ada');

        await device.savePalette({ ...SEA, name: 'Edited' });
        await waitForSync();

        expect(getServerNames()).toEqual(['Edited']);
    });

    it('keeps an edit that is made while the previous one is being sent', async () => {
        const device = await startDevice('ada');
        await device.savePalette(SEA);
        await clock.advanceTime(LATENCY_MS / 2);

        await device.savePalette({ ...SEA, name: 'Edited' });
        await waitForSync();

        expect([device.getNames(), getServerNames()]).toEqual([['Edited'], ['Edited']]);
    });

    it('reports a refused palette and still sends the others', async () => {
        const device = await startDevice('ada');
        const rejection = new ServerError(buildErrorBody(409, 'palette_limit_exceeded'));
        device.network.checkRequest.mockImplementation((record) => {
            if (record?.id === SEA.id) throw rejection;
        });

        await device.savePalette(SEA);
        await device.savePalette({ ...SEA, id: 'sky', name: 'Sky' });
        await waitForSync();

        expect(getServerNames()).toEqual(['Sky']);
        expect(device.state.getState()).toMatchObject({ rejection, palettes: { length: 2 } });
    });

    it('does not retry with an expired token', async () => {
        const device = await startDevice('ada');
        device.network.checkRequest.mockClear().mockImplementation(() => {
            throw new ServerError(buildErrorBody(401, 'unauthorized'));
        });

        await device.savePalette(SEA);
        await waitForSync();

        expect(device.network.checkRequest).toHaveBeenCalledTimes(1);
    });
});

describe('accounts', () => {
    it('moves a guest’s palettes to the account at sign-in', async () => {
        const device = await startDevice(null);
        await device.savePalette(SEA);

        await device.switchUser('ada');

        expect(getServerNames()).toEqual(['Sea']);
        expect([...device.storage.rows.keys()]).toEqual(['palettes/ada/sea']);
    });

    it('neither shows nor sends one user’s palettes as the next user', async () => {
        const device = await startDevice('ada');
        await Promise.all([device.savePalette(SEA), device.savePalette({ ...SEA, id: 'sky' })]);
        await clock.advanceTime(LATENCY_MS / 2);

        await device.switchUser('ben');

        expect([device.getNames(), getServerNames('ben')]).toEqual([[], []]);
    });

    it('keeps an unsent palette until its user signs in again', async () => {
        const device = await startDevice('ada');
        device.network.isOnline = false;
        await device.savePalette(SEA);
        await device.switchUser(null);
        device.network.isOnline = true;

        await device.switchUser('ada');

        expect(getServerNames()).toEqual(['Sea']);
    });

    it('removes only the deleted account’s palettes', async () => {
        const device = await startDevice('ada');
        await device.savePalette(SEA);
        await device.switchUser('ben');
        await device.savePalette(SEA);
        await device.switchUser(null);

        await device.removeUserData('ben');

        expect([...device.storage.rows.keys()]).toEqual(['palettes/ada/sea']);
    });
});
