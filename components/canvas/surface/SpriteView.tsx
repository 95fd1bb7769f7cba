import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Sprite } from '@/engine/rendering/sprites';
import type { Camera } from '@/engine/viewport/camera';

import CameraLayer from '@/components/canvas/surface/CameraLayer';
import { getBoxStyle } from '@/components/canvas/surface/placement';
import ShapeSurface from '@/components/canvas/surface/ShapeSurface';

type SpriteViewProps = { sprite: Sprite; sharedCamera: SharedValue<Camera> };

const SpriteView = ({ sprite, sharedCamera }: SpriteViewProps): ReactElement => {
    const { layout, center, size, magnification, shapes } = sprite;
    return (
        <CameraLayer
            key={layout.generationId}
            layoutViewport={layout.viewport}
            sharedCamera={sharedCamera}
        >
            <View style={[getBoxStyle(center, size), { transform: [{ scale: magnification }] }]}>
                <ShapeSurface size={size} shapes={shapes} />
            </View>
        </CameraLayer>
    );
};

export default memo(SpriteView);
