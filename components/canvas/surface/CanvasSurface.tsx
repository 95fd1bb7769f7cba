import { useMemo, type ReactElement, type ReactNode } from 'react';

import type { Size } from '@/engine/viewport/camera';
import type { MarkerArea } from '@/engine/viewport/edgeMarkers';
import { getScreenBounds, type Insets } from '@/engine/viewport/framing';
import { canvasSizes, spacing } from '@/util/theme';

import { useStore } from '@/hooks/useStore';

import Compass from '@/components/canvas/surface/Compass';
import EditorLayers, { type EditorLayersProps } from '@/components/canvas/surface/EditorLayers';
import PresenceLayer from '@/components/canvas/surface/presence/PresenceLayer';
import SurfaceFrame from '@/components/canvas/surface/SurfaceFrame';

type CanvasSurfaceProps = EditorLayersProps & {
    /** The compass, the edge markers and fitted content stay inside these. */
    insets: Insets;
    /** Shown above the drawing and beneath the cursors. */
    children?: ReactNode;
};

/** The obstacle is the compass, which stays clear of Android's back gesture at the side. */
const getMarkerArea = (size: Size, insets: Insets): MarkerArea => {
    const bounds = getScreenBounds(size, insets);
    const maxX = bounds.maxX - spacing.xl;
    const minY = bounds.minY + spacing.md;
    const { compass } = canvasSizes;
    return { bounds, obstacle: { minX: maxX - compass, minY, maxX, maxY: minY + compass } };
};

/** The editable canvas with its compass and the other users. It fills its parent. */
const CanvasSurface = ({ insets, children, ...editorProps }: CanvasSurfaceProps): ReactElement => {
    const { camera, session } = editorProps;
    const { top, right, bottom, left } = insets;
    const size = useStore(camera.viewport, (viewport) => viewport.size);
    const markerArea = useMemo(
        () => getMarkerArea(size, { top, right, bottom, left }),
        [size, top, right, bottom, left],
    );

    return (
        <SurfaceFrame camera={camera} insets={insets}>
            <EditorLayers {...editorProps} />
            {children}
            <PresenceLayer
                users={session.presence.users}
                camera={camera}
                size={size}
                markerArea={markerArea}
            />
            <Compass camera={camera} bounds={markerArea.obstacle} />
        </SurfaceFrame>
    );
};

export default CanvasSurface;
