import { useEffect, type ReactElement } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Editor } from '@/engine/editor/types';
import { IDENTITY_TRANSFORM } from '@/engine/geometry/transform';
import { getSpritePlacement } from '@/engine/rendering/sprites';
import type { DragSprite } from '@/engine/rendering/toolRenderer';
import type { Camera } from '@/engine/viewport/camera';

import PlacedView from '@/components/canvas/surface/PlacedView';
import ShapeSurface from '@/components/canvas/surface/ShapeSurface';

type DraggedSelectionProps = {
    dragSprite: DragSprite;
    overlay: Editor['overlay'];
    sharedCamera: SharedValue<Camera>;
};

/** Draws the selection once and then only transforms it. After the drag it stays where it was. */
const DraggedSelection = ({
    dragSprite: { paths, sprite },
    overlay,
    sharedCamera,
}: DraggedSelectionProps): ReactElement => {
    const placement = useSharedValue(
        getSpritePlacement(sprite, overlay.getState().drag?.transform ?? IDENTITY_TRANSFORM),
    );

    useEffect(() => {
        const updatePlacement = (): void => {
            const { drag } = overlay.getState();
            if (drag?.paths === paths) placement.set(getSpritePlacement(sprite, drag.transform));
        };
        updatePlacement();
        return overlay.subscribe(updatePlacement);
    }, [overlay, paths, sprite, placement]);

    return (
        <PlacedView size={sprite.size} placement={placement} sharedCamera={sharedCamera}>
            <ShapeSurface size={sprite.size} shapes={sprite.shapes} />
        </PlacedView>
    );
};

export default DraggedSelection;
