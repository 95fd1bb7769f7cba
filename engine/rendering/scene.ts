import type { PathRecord, ReadonlyDocument } from '@/engine/document/types';
import type { Generation, Tile } from '@/engine/rendering/generation';
import { planDecodedSizes } from '@/engine/rendering/imageResolution';
import type { StaleTile } from '@/engine/rendering/staleTiles';
import type { Layout, Shape } from '@/engine/rendering/types';
import type { Size, Viewport } from '@/engine/viewport/camera';

/** `x` and `y` are the top left corner in layout coordinates. */
export type TilePosition = Readonly<{ key: string; x: number; y: number }>;

export type TileSurface = TilePosition & Readonly<{ shapes: readonly Shape[] }>;

export type TileGroup = Readonly<{
    generationId: number;
    viewport: Viewport;
    tiles: TileSurface[];
}>;

export type SceneImage = Readonly<{ path: PathRecord; decodedSize: Size }>;

/** An image and the tile surfaces directly above it, from the oldest generation to the newest. */
export type SceneLevel = Readonly<{
    /** Null for the bottom level, whose tiles are opaque and can be empty. */
    imageId: string | null;
    /** Null too when the image was deleted or hidden after a tile was planned. */
    image: SceneImage | null;
    groups: readonly TileGroup[];
}>;

export type Scene = Readonly<{
    /** From the bottom up. */
    levels: readonly SceneLevel[];
    /** The visible tiles that have content and no plan yet. */
    pending: Readonly<{ layout: Layout; tiles: readonly TilePosition[] }> | null;
}>;

export const EMPTY_SCENE: Scene = { levels: [], pending: null };

const NO_SHAPES: readonly Shape[] = [];

const getPosition = ({ key, bounds }: Tile): TilePosition => ({
    key,
    x: bounds.minX,
    y: bounds.minY,
});

const groupSurfaces = (entries: readonly StaleTile[]): Map<string | null, TileGroup[]> => {
    const groupsByImageId = new Map<string | null, TileGroup[]>();
    entries.forEach(({ layout: { generationId, viewport }, tile }) => {
        const surfaces = tile.plan?.surfaces ?? [];
        const hasBottomSurface = surfaces[0]?.imageId === null;
        const background = hasBottomSurface ? [] : [{ imageId: null, shapes: NO_SHAPES }];
        [...background, ...surfaces].forEach(({ imageId, shapes }) => {
            const groups = groupsByImageId.get(imageId) ?? [];
            groupsByImageId.set(imageId, groups);
            if (groups.at(-1)?.generationId !== generationId) {
                groups.push({ generationId, viewport, tiles: [] });
            }
            groups[groups.length - 1].tiles.push({ ...getPosition(tile), shapes });
        });
    });
    return groupsByImageId;
};

/** Returns the images that the tiles refer to, in paint order and as current as possible. */
const collectImages = (document: ReadonlyDocument, entries: readonly StaleTile[]): PathRecord[] => {
    const images = new Map<string, PathRecord>();
    entries.forEach(({ tile }) =>
        tile.plan?.images.forEach((image) =>
            images.set(image.id, document.getPath(image.id) ?? image),
        ),
    );
    return document.sortPaths(Array.from(images.values()));
};

const isPathShown = (document: ReadonlyDocument, path: PathRecord): boolean =>
    document.getPath(path.id) !== undefined &&
    document.getLayers().some((layer) => layer.id === path.layerId && layer.visible);

export const buildScene = (
    document: ReadonlyDocument,
    generation: Generation,
    staleTiles: readonly StaleTile[],
): Scene => {
    const { layout } = generation;
    const plannedTiles = generation.tiles.filter((tile) => tile.plan);
    const entries = staleTiles.concat(plannedTiles.map((tile) => ({ layout, tile })));
    const groupsByImageId = groupSurfaces(entries);

    const images = collectImages(document, entries);
    const shownImages = images.filter((image) => isPathShown(document, image));
    const pixelsPerUnit = layout.viewport.camera.zoom * layout.pixelRatio;
    const decodedSizes = planDecodedSizes(shownImages, pixelsPerUnit);
    const imageLevels = images.map((path): SceneLevel => {
        const index = shownImages.indexOf(path);
        return {
            imageId: path.id,
            image: index < 0 ? null : { path, decodedSize: decodedSizes[index] },
            groups: groupsByImageId.get(path.id) ?? [],
        };
    });

    const pendingTiles = generation.visibleTiles
        .filter((tile) => !tile.plan && document.hasVisiblePath(tile.canvasBounds))
        .map(getPosition);
    return {
        levels: [
            { imageId: null, image: null, groups: groupsByImageId.get(null) ?? [] },
            ...imageLevels,
        ],
        pending: pendingTiles.length > 0 ? { layout, tiles: pendingTiles } : null,
    };
};
