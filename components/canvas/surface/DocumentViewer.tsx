import { memo, type ReactElement } from 'react';

import type { ReadonlyDocument } from '@/engine/document/types';
import { NO_INSETS } from '@/engine/viewport/framing';
import type { DrawingImages } from '@/sync/session/types';

import type { CanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';
import { useSceneRenderer } from '@/hooks/canvas/surface/useSceneRenderer';
import { useSurfaceGesture } from '@/hooks/canvas/surface/useSurfaceGesture';
import { useStore } from '@/hooks/useStore';

import SceneView from '@/components/canvas/surface/SceneView';
import SurfaceFrame from '@/components/canvas/surface/SurfaceFrame';
import TouchArea from '@/components/canvas/surface/TouchArea';

type DocumentViewerProps = {
    /** What a screen reader announces. */
    label: string;
    document: ReadonlyDocument;
    camera: CanvasCamera;
    loadImageFile: DrawingImages['loadImageFile'];
};

/** Shows `document` read-only and fills its parent. One finger pans, and two also zoom. */
const DocumentViewer = ({
    label,
    document,
    camera,
    loadImageFile,
}: DocumentViewerProps): ReactElement => {
    const { sharedCamera } = camera;
    const size = useStore(camera.viewport, (viewport) => viewport.size);
    const { scene } = useSceneRenderer(document, camera);
    const gesture = useSurfaceGesture(camera, size, 'none');

    return (
        <SurfaceFrame camera={camera} insets={NO_INSETS}>
            <TouchArea label={label} gesture={gesture} size={size} sharedCamera={sharedCamera}>
                <SceneView
                    scene={scene}
                    document={document}
                    loadImageFile={loadImageFile}
                    sharedCamera={sharedCamera}
                />
            </TouchArea>
        </SurfaceFrame>
    );
};

export default memo(DocumentViewer);
