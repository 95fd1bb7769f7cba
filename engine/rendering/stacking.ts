import { EMPTY_BOUNDS, intersectsBounds, uniteBounds } from '@/engine/geometry/bounds';
import { visitInSteps } from '@/engine/rendering/timeSlicing';
import type { ImageItem, Job, ShapeItem } from '@/engine/rendering/types';

/** Each surface is a bitmap. Beyond this count, the top surface stays above later images. */
export const MAX_SURFACES_PER_REGION = 4;

/** The items of one surface, and the image directly beneath it. */
export type ItemRun = { imageId: string | null; items: ShapeItem[] };

/** Splits `items`, which are in paint order, only where an image lies between two shapes. */
export function* splitAtImages(items: readonly (ShapeItem | ImageItem)[]): Job<ItemRun[]> {
    let run: ItemRun = { imageId: null, items: [] };
    const runs = [run];
    /** The topmost of the images that have to stay above `run`, and the bounds of them all. */
    let coveringImageId: string | null = null;
    let coveredBounds = EMPTY_BOUNDS;

    const addImage = ({ image, bounds }: ImageItem): void => {
        const isAboveRun =
            coveringImageId !== null ||
            run.items.some((item) => intersectsBounds(item.bounds, bounds));
        if (isAboveRun) {
            coveringImageId = image.id;
            coveredBounds = uniteBounds(coveredBounds, bounds);
        } else {
            run.imageId = image.id;
        }
    };

    const addShape = (item: ShapeItem): void => {
        if (coveringImageId !== null && intersectsBounds(coveredBounds, item.bounds)) {
            if (runs.length < MAX_SURFACES_PER_REGION) {
                run = { imageId: null, items: [] };
                runs.push(run);
            }
            run.imageId = coveringImageId;
            coveringImageId = null;
            coveredBounds = EMPTY_BOUNDS;
        }
        run.items.push(item);
    };

    yield* visitInSteps(items, (item) => ('image' in item ? addImage(item) : addShape(item)));
    return runs.filter((candidate) => candidate.items.length > 0);
}
