import { Fragment, memo, type ReactElement } from 'react';

import type { Scene } from '@/engine/rendering/scene';
import type { ReadonlyStore } from '@/engine/store';
import { colors } from '@/util/theme';

import { useStore } from '@/hooks/useStore';

import CameraLayer from '@/components/canvas/surface/CameraLayer';
import CanvasImage, { type ImageSources } from '@/components/canvas/surface/CanvasImage';
import TileView from '@/components/canvas/surface/TileView';

type SceneViewProps = ImageSources & { scene: ReadonlyStore<Scene> };

/** The committed content: tiles, and the images that lie between them. */
const SceneView = ({ scene, ...imageSources }: SceneViewProps): ReactElement => {
    const { sharedCamera } = imageSources;
    const { levels, pending } = useStore(scene);
    return (
        <>
            {pending && (
                <CameraLayer
                    key={pending.layout.generationId}
                    layoutViewport={pending.layout.viewport}
                    sharedCamera={sharedCamera}
                >
                    {pending.tiles.map(({ key, x, y }) => (
                        <TileView key={key} x={x} y={y} backgroundColor={colors.canvasPending} />
                    ))}
                </CameraLayer>
            )}
            {levels.map(({ imageId, image, groups }) => (
                <Fragment key={imageId ?? 'bottom'}>
                    {image && (
                        <CanvasImage
                            path={image.path}
                            decodedWidth={image.decodedSize.width}
                            decodedHeight={image.decodedSize.height}
                            {...imageSources}
                        />
                    )}
                    {groups.map(({ generationId, viewport, tiles }) => (
                        <CameraLayer
                            key={generationId}
                            layoutViewport={viewport}
                            sharedCamera={sharedCamera}
                        >
                            {tiles.map(({ key, ...tile }) => (
                                <TileView
                                    key={key}
                                    {...tile}
                                    backgroundColor={imageId === null ? colors.canvas : undefined}
                                />
                            ))}
                        </CameraLayer>
                    ))}
                </Fragment>
            ))}
        </>
    );
};

export default memo(SceneView);
