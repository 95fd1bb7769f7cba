import { createTestWorld } from '@/sync/testing/testWorld';

export const PATH_COUNT = 500;
export const FREE_PLAN = { isPro: false };

/** Opens an offline drawing of a signed-in user, to be moved online. */
export const createOriginal = async (pathCount = PATH_COUNT) => {
    const world = createTestWorld();
    const paths = Array.from({ length: pathCount }, () => world.buildPath());
    return { world, ...(await world.startOfflineDrawing(paths, 'ada')) };
};
