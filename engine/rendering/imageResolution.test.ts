import { MAX_IMAGE_PIXEL_COUNT, planDecodedSizes } from '@/engine/rendering/imageResolution';
import { createTestImage } from '@/engine/testing/paths';

const PHOTO = createTestImage({ imageW: 4096, imageH: 3072 });

test('a small image is decoded at the next power of two of its size on the screen', () => {
    expect(planDecodedSizes([PHOTO], 0.1)).toEqual([{ width: 512, height: 384 }]);
});

test('a magnified image is decoded at the size of its file', () => {
    expect(planDecodedSizes([PHOTO], 96)).toEqual([{ width: 4096, height: 3072 }]);
});

test('many large images share the pixel budget', () => {
    const sizes = planDecodedSizes(Array(30).fill(PHOTO), 3);

    const pixelCount = sizes.reduce((sum, { width, height }) => sum + width * height, 0);
    expect(pixelCount).toBeLessThanOrEqual(MAX_IMAGE_PIXEL_COUNT);
});
