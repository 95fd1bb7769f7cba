import type { PathProperties } from '@/engine/document/paths';
import type { Edit, LayerProperties } from '@/engine/document/types';
import { createTestPath } from '@/engine/testing/paths';
import conflictCases from '@/server/tests/conflict_cases.json';
import { createTestWorld, getContent, getDocument } from '@/sync/testing/testWorld';

type CaseOperation = { user: 'A' | 'B' } & (
    | { type: 'add' | 'update'; path: string; properties: Partial<PathProperties> }
    | { type: 'delete'; path: string }
    | { type: 'updateLayer'; layer: number; properties: LayerProperties }
    | { type: 'reorderLayers'; layers: number[] }
);

type ConflictCase = {
    name: string;
    operations: CaseOperation[];
    expected: {
        paths: Record<string, Partial<PathProperties>>;
        layers?: Record<string, LayerProperties>;
        layerOrder?: number[];
    };
};

const DEFAULT_PROPERTIES = { strokeColor: '#000000', strokeWidth: 4, opacity: 1, z: 1 };

const createEdit = (operation: CaseOperation, layerIds: string[]): Edit => {
    switch (operation.type) {
        case 'delete':
            return { type: 'delete', pathId: operation.path };
        case 'updateLayer':
            return {
                type: 'updateLayer',
                layerId: layerIds[operation.layer],
                properties: operation.properties,
            };
        case 'reorderLayers':
            return {
                type: 'reorderLayers',
                layerIds: operation.layers.map((index) => layerIds[index]),
            };
        default: {
            const properties = { ...DEFAULT_PROPERTIES, ...operation.properties };
            const path = createTestPath({
                ...properties,
                id: operation.path,
                layerId: layerIds[0],
            });
            return { type: operation.type, path };
        }
    }
};

describe.each([
    ['who see each other at once', false],
    ['who see each other only afterwards', true],
])('two users %s', (_name, isConcurrent) => {
    test.each(conflictCases as ConflictCase[])('$name', async ({ operations, expected }) => {
        const world = createTestWorld();
        const { ada, ben, adaSession, benSession } = await world.startSharedDrawing();
        const layerIds = getDocument(adaSession)
            .getLayers()
            .map(({ id }) => id);
        let areBroadcastsLost = isConcurrent;
        for (const { conditions } of [ada, ben]) {
            conditions.getDelays = ({ kind }) => (kind === 'event' && areBroadcastsLost ? [] : [0]);
        }

        for (const operation of operations) {
            const session = operation.user === 'A' ? adaSession : benSession;
            world.commitEdits(session, [createEdit(operation, layerIds)]);
            await world.clock.advanceTime(0);
        }
        areBroadcastsLost = false;
        await world.clock.advanceTime(10_000);

        const { paths, layers } = getContent(adaSession);
        const getOriginalIndex = ({ id }: { id: string }) => layerIds.indexOf(id);
        expect(paths.map(({ id }) => id)).toEqual(Object.keys(expected.paths).sort());
        expect(Object.fromEntries(paths.map((path) => [path.id, path]))).toMatchObject(
            expected.paths,
        );
        expect(
            Object.fromEntries(layers.map((layer) => [getOriginalIndex(layer), layer])),
        ).toMatchObject(expected.layers ?? {});
        expect(layers.map(getOriginalIndex)).toEqual(expected.layerOrder ?? [0, 1, 2, 3, 4]);
        expect(getContent(benSession)).toEqual({ paths, layers });
    });
});
