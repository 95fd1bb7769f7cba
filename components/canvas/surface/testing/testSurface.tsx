import { IntlProvider } from 'react-intl';
import { PixelRatio } from 'react-native';
import { GestureHandlerRootView, GestureStateManager } from 'react-native-gesture-handler';

import { systemClock } from '@/api/realtime/systemClock';
import { createTestEditor } from '@/engine/testing/testEditor';
import type { Camera } from '@/engine/viewport/camera';
import { NO_INSETS } from '@/engine/viewport/framing';
import { CORNER_CAMERA, PHONE_SIZE } from '@/engine/viewport/testing/viewports';
import { createPresenceReceiver } from '@/sync/presence/presenceReceiver';
import { createFakeServices } from '@/testing/fakeServices';
import '@/util/intlPolyfills';
import { LOCALE, messages } from '@/util/messages';

import { ServicesContext } from '@/context/ServicesContext';
import { useCanvasCamera, type CanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';

import CanvasSurface from '@/components/canvas/surface/CanvasSurface';
import DocumentViewer from '@/components/canvas/surface/DocumentViewer';
import type { NativeNode } from '@/components/canvas/surface/testing/nativeTree';

export const PIXEL_RATIO = 3;

export type TestSurfaceOptions = Parameters<typeof createTestEditor>[0] & {
    /** By default, screen coordinates equal canvas coordinates. */
    savedCamera?: Camera | null;
    isStylusOnly?: boolean;
    /** Renders `DocumentViewer` instead of `CanvasSurface`. */
    isViewer?: boolean;
    loadImageFile?: (imageUrl: string) => Promise<string>;
};

/** Returns a surface element with a real editor, a real presence receiver and a fake session. */
export const createTestSurface = ({
    savedCamera = CORNER_CAMERA,
    isStylusOnly,
    isViewer,
    loadImageFile = async (imageUrl) => imageUrl,
    ...editorOptions
}: TestSurfaceOptions = {}) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(PIXEL_RATIO);
    jest.spyOn(GestureStateManager, 'deactivate').mockImplementation();

    const { editor, document, changeSets } = createTestEditor(editorOptions);
    const services = createFakeServices();
    const { users, strokePreviews, ...receiver } = createPresenceReceiver(systemClock, {
        isPathCommitted: (pathId) => document.getPath(pathId) !== undefined,
        isUserHidden: () => false,
        onUserArrival: jest.fn(),
    });
    document.subscribe(receiver.removeCommittedPreviews);
    const presence = {
        users,
        strokePreviews,
        moveCursor: jest.fn(),
        startStroke: jest.fn(),
        extendStroke: jest.fn(),
        endStroke: jest.fn(),
        stopSending: jest.fn(),
    };
    const session = {
        presence,
        images: { loadImageFile, addImageFile: jest.fn() },
        saveView: jest.fn(),
    };
    const recordCamera = jest.fn<void, [CanvasCamera]>();

    const Surface = () => {
        const camera = useCanvasCamera(document, savedCamera);
        recordCamera(camera);
        const props = { document, camera };
        return isViewer ? (
            <DocumentViewer {...props} label="Preview" loadImageFile={loadImageFile} />
        ) : (
            <CanvasSurface {...props} {...{ session, editor, isStylusOnly }} insets={NO_INSETS} />
        );
    };

    return {
        editor,
        document,
        changeSets,
        services,
        session,
        receiver,
        getCamera: () => recordCamera.mock.lastCall![0],
        element: (
            <GestureHandlerRootView>
                <ServicesContext value={services}>
                    <IntlProvider locale={LOCALE} messages={messages}>
                        <Surface />
                    </IntlProvider>
                </ServicesContext>
            </GestureHandlerRootView>
        ),
    };
};

export type TestSurface = ReturnType<typeof createTestSurface>;

/** Reports the size of a phone to the surface under `root`. */
export const emitLayout = (root: NativeNode, layout = PHONE_SIZE) => {
    const [frame] = root.queryAll((node) => node.props.testID === 'surface-frame');
    frame.props.onLayout({ nativeEvent: { layout } });
};
