import { createEmitter, type Emitter } from '@/sync/emitter';
import type { LibraryContext } from '@/sync/library/context';
import { createLocalDrawing, type LocalDrawing } from '@/sync/library/localDrawing';
import type { LibraryState } from '@/sync/library/types';
import { coalesceTask, ignoreError } from '@/sync/scheduling/tasks';
import { createTimeSlicer } from '@/sync/scheduling/timeSlicer';
import { decodeHead, type DrawingHead, type DrawingMetadata } from '@/sync/storage/head';
import {
    type DrawingLocation,
    getDrawingDirectory,
    getHeadKey,
    parseKey,
} from '@/sync/storage/keys';
import { readOptionalRows, removeRows } from '@/sync/storage/rows';
import type { StoredDrawing } from '@/sync/storage/storedDrawing';

/** Every drawing on the device. Lookups see the offline ones and those of the current user. */
export type Catalog = {
    /** Emits when a lookup may have a new result. */
    listChanges: Emitter<void>;
    drawingChanges: Emitter<LocalDrawing>;
    getPhase(): LibraryState['phase'];
    /** Reads the heads, unless that has already succeeded. */
    loadHeads(): Promise<void>;
    findDrawing(drawingId: string): LocalDrawing | undefined;
    /** Throws when there is no such drawing. */
    getDrawing(drawingId: string): LocalDrawing;
    /** Null selects the offline drawings. */
    getDrawingsOf(userId: string | null): LocalDrawing[];
    reconcileDrawings(): void;
    /** Lists the drawing at once, in place of any at that location, and then writes its head. */
    insertDrawing(location: DrawingLocation, head: DrawingHead): LocalDrawing;
    /** Lists the drawing once its content and then its head are written. A failure leaves nothing. */
    createDrawing(
        location: DrawingLocation,
        head: DrawingHead,
        writeContent: (stored: StoredDrawing) => Promise<Partial<DrawingMetadata>>,
    ): Promise<LocalDrawing>;
    removeDrawing(drawing: LocalDrawing): Promise<void>;
};

export const createCatalog = (context: LibraryContext): Catalog => {
    const { storage, files, clock } = context.ports;
    const listChanges = createEmitter();
    const drawingChanges = createEmitter<LocalDrawing>();
    const drawingsByDirectory = new Map<string, LocalDrawing>();
    const removalsByDirectory = new Map<string, Promise<void>>();
    let phase: LibraryState['phase'] = 'loading';

    const findAt = (location: DrawingLocation): LocalDrawing | undefined =>
        drawingsByDirectory.get(getDrawingDirectory(location));

    const findDrawing = (drawingId: string): LocalDrawing | undefined =>
        findAt({ userId: null, drawingId }) ?? findAt({ userId: context.getUserId(), drawingId });

    const buildDrawing = (location: DrawingLocation, head: DrawingHead | null): LocalDrawing => {
        const previousRemoval = removalsByDirectory.get(getDrawingDirectory(location));
        return createLocalDrawing(context, { location, head, previousRemoval });
    };

    const listDrawing = (drawing: LocalDrawing): void => {
        drawingsByDirectory.set(getDrawingDirectory(drawing.stored.location), drawing);
        drawing.changes.subscribe(() => drawingChanges.emit(drawing));
    };

    /** The head goes first: rows and files without one are removed at the next start. */
    const deleteData = async (location: DrawingLocation): Promise<void> => {
        const directory = getDrawingDirectory(location);
        await storage.removeMany([getHeadKey(location)]);
        await files.removePath(directory);
        const keys = await storage.getAllKeys();
        await removeRows(
            storage,
            keys.filter((key) => key.startsWith(`${directory}/`)),
        );
    };

    const removeData = (location: DrawingLocation): Promise<void> => {
        const removal = deleteData(location);
        removalsByDirectory.set(getDrawingDirectory(location), removal.catch(ignoreError));
        return removal;
    };

    const unlistAndRemove = async (drawing: LocalDrawing): Promise<void> => {
        const { location } = drawing.stored;
        if (findAt(location) !== drawing) return;
        drawingsByDirectory.delete(getDrawingDirectory(location));
        drawing.dispose();
        await removeData(location);
    };

    const listStoredDrawings = async (): Promise<void> => {
        const slicer = createTimeSlicer(clock);
        const locationsByHeadKey = new Map<string, DrawingLocation>();
        await slicer.visitItems(await storage.getAllKeys(), (key) => {
            const location = parseKey(key)?.location;
            if (location) locationsByHeadKey.set(getHeadKey(location), location);
        });

        const heads = await readOptionalRows(storage, [...locationsByHeadKey.keys()]);
        await slicer.visitItems([...locationsByHeadKey.values()].entries(), ([index, location]) => {
            const head = heads[index];
            if (head === null) removeData(location).catch(ignoreError);
            else listDrawing(buildDrawing(location, decodeHead(head)));
        });
    };

    const reconcileDrawings = (): void =>
        drawingsByDirectory.forEach((drawing) => {
            if (drawing.stored.location.userId !== null) drawing.reconcileParts();
        });

    return {
        listChanges,
        drawingChanges,
        getPhase: () => phase,
        loadHeads: coalesceTask(async () => {
            if (phase === 'ready') return;
            try {
                await listStoredDrawings();
                phase = 'ready';
                reconcileDrawings();
            } catch (error) {
                phase = 'failed';
                throw error;
            } finally {
                listChanges.emit();
            }
        }),
        findDrawing,
        getDrawing: (drawingId) => {
            const drawing = findDrawing(drawingId);
            if (!drawing) throw new Error(`Drawing ${drawingId} is not on this device`);
            return drawing;
        },
        getDrawingsOf: (userId) =>
            [...drawingsByDirectory.values()].filter(
                (drawing) => drawing.stored.location.userId === userId,
            ),
        reconcileDrawings,
        insertDrawing: (location, head) => {
            const previousDrawing = findAt(location);
            if (previousDrawing) unlistAndRemove(previousDrawing).catch(ignoreError);
            const drawing = buildDrawing(location, head);
            listDrawing(drawing);
            drawing.stored.updateMetadata(head.metadata);
            listChanges.emit();
            return drawing;
        },
        createDrawing: async (location, head, writeContent) => {
            const drawing = buildDrawing(location, head);
            try {
                drawing.stored.updateMetadata(await writeContent(drawing.stored));
                await drawing.stored.flushWrites();
            } catch (error) {
                drawing.dispose();
                await removeData(location).catch(ignoreError);
                throw error;
            }
            listDrawing(drawing);
            listChanges.emit();
            return drawing;
        },
        removeDrawing: (drawing) => {
            const removal = unlistAndRemove(drawing);
            listChanges.emit();
            return removal;
        },
    };
};
