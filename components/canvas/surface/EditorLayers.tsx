import { memo, type ReactElement } from 'react';
import { scheduleOnRN } from 'react-native-worklets';

import type { ReadonlyDocument } from '@/engine/document/types';
import type { Editor } from '@/engine/editor/types';
import type { DrawingSession } from '@/sync/session/types';

import type { CanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';
import { useLiveStroke } from '@/hooks/canvas/surface/useLiveStroke';
import { useSavedView } from '@/hooks/canvas/surface/useSavedView';
import { useSceneRenderer } from '@/hooks/canvas/surface/useSceneRenderer';
import { useSurfaceGesture } from '@/hooks/canvas/surface/useSurfaceGesture';
import { useToolEventHandler } from '@/hooks/canvas/surface/useToolEventHandler';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useStore } from '@/hooks/useStore';

import ToolControls from '@/components/canvas/surface/controls/ToolControls';
import LiveStrokeLayer from '@/components/canvas/surface/LiveStrokeLayer';
import StrokePreviews from '@/components/canvas/surface/presence/StrokePreviews';
import SceneView from '@/components/canvas/surface/SceneView';
import ToolPreview from '@/components/canvas/surface/ToolPreview';
import TouchArea from '@/components/canvas/surface/TouchArea';

export type EditorLayersProps = {
    session: Pick<DrawingSession, 'presence' | 'images' | 'saveView'>;
    document: ReadonlyDocument;
    editor: Editor;
    camera: CanvasCamera;
    /** Fingers only move the camera. */
    isStylusOnly?: boolean;
};

/** Connects touches to the editor, and stacks everything that is drawn on the canvas. */
const EditorLayers = ({
    session: { presence, images, saveView },
    document,
    editor,
    camera,
    isStylusOnly = false,
}: EditorLayersProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { overlay, undoEdit } = editor;
    const { sharedCamera } = camera;
    const size = useStore(camera.viewport, (viewport) => viewport.size);
    const sceneRenderer = useSceneRenderer(document, camera);
    const handleToolEvent = useToolEventHandler(editor, presence, camera);
    const liveStrokes = useLiveStroke(editor, sceneRenderer, camera, size);
    const { drawToolEvent } = liveStrokes;
    useSavedView(camera, editor, saveView);

    const gesture = useSurfaceGesture(camera, size, isStylusOnly ? 'stylus' : 'any', (effect) => {
        'worklet';
        if (effect.type === 'undo') scheduleOnRN(undoEdit);
        if (effect.type !== 'tool') return;
        scheduleOnRN(handleToolEvent, effect.event);
        drawToolEvent(effect.event);
    });

    const layerProps = { sceneRenderer, sharedCamera };
    return (
        <>
            <TouchArea
                label={formatMessage('surface.canvas')}
                gesture={gesture}
                size={size}
                sharedCamera={sharedCamera}
            >
                <SceneView
                    scene={sceneRenderer.scene}
                    document={document}
                    loadImageFile={images.loadImageFile}
                    overlay={overlay}
                    sharedCamera={sharedCamera}
                />
                <StrokePreviews strokes={presence.strokePreviews} {...layerProps} />
                <ToolPreview document={document} overlay={overlay} {...layerProps} />
                <LiveStrokeLayer editor={editor} liveStrokes={liveStrokes} />
            </TouchArea>
            <ToolControls overlay={overlay} {...layerProps} />
        </>
    );
};

export default memo(EditorLayers);
