import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Editor } from '@/engine/editor/types';
import type { Point } from '@/engine/geometry/types';
import type { SceneRenderer } from '@/engine/rendering/sceneRenderer';
import {
    createPolylineSprite,
    MAX_PIXELS_PER_FRAME,
    type Sprite,
} from '@/engine/rendering/sprites';
import type { Layout } from '@/engine/rendering/types';
import type { Camera } from '@/engine/viewport/camera';
import { colors, sizes } from '@/util/theme';

import { useStore } from '@/hooks/useStore';

import CameraLayer from '@/components/canvas/surface/CameraLayer';
import AnchorKnobs from '@/components/canvas/surface/controls/AnchorKnobs';
import ColorLoupe from '@/components/canvas/surface/controls/ColorLoupe';
import EraserCircle from '@/components/canvas/surface/controls/EraserCircle';
import SelectionFrame from '@/components/canvas/surface/controls/SelectionFrame';
import SpriteView from '@/components/canvas/surface/SpriteView';

type ToolControlsProps = {
    overlay: Editor['overlay'];
    sceneRenderer: SceneRenderer;
    sharedCamera: SharedValue<Camera>;
};

const createLassoSprite = (points: readonly Point[], layout: Layout): Sprite | null => {
    const polyline = points.concat(points.slice(0, 1)).flatMap(({ x, y }) => [x, y]);
    const strokeWidth = sizes.border / layout.viewport.camera.zoom;
    const style = { strokeColor: colors.accent, strokeWidth, opacity: 1 };
    return createPolylineSprite(polyline, style, layout, MAX_PIXELS_PER_FRAME);
};

/** The guides and handles of the current tool. None of them takes touches. */
const ToolControls = ({
    overlay,
    sceneRenderer,
    sharedCamera,
}: ToolControlsProps): ReactElement => {
    const layout = useStore(sceneRenderer.layout);
    const { lasso, selectionBox, anchors, anchorHandles, eraser, colorSample } = useStore(overlay);
    const lassoSprite = lasso && createLassoSprite(lasso, layout);

    return (
        <View style={[StyleSheet.absoluteFill, styles.controls]}>
            {lassoSprite && <SpriteView sprite={lassoSprite} sharedCamera={sharedCamera} />}
            <CameraLayer
                key={layout.generationId}
                layoutViewport={layout.viewport}
                sharedCamera={sharedCamera}
            >
                {selectionBox && <SelectionFrame box={selectionBox} layout={layout} />}
                <AnchorKnobs anchors={anchors} handles={anchorHandles} layout={layout} />
                {eraser && <EraserCircle {...eraser} layout={layout} />}
                {colorSample && <ColorLoupe {...colorSample} layout={layout} />}
            </CameraLayer>
        </View>
    );
};

export default memo(ToolControls);

const styles = StyleSheet.create({
    controls: { pointerEvents: 'none' },
});
