import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useCanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';
import type { OpenCanvas } from '@/hooks/canvas/types';
import { useEditor } from '@/hooks/canvas/useEditor';
import { useImageLimitPaywall } from '@/hooks/canvas/useImageLimitPaywall';
import { useImageTool } from '@/hooks/canvas/useImageTool';
import { useRefusalToasts } from '@/hooks/canvas/useRefusalToasts';
import { useSavedToolSettings } from '@/hooks/canvas/useSavedToolSettings';
import { useDrawingSession } from '@/hooks/useDrawingSession';
import { useDrawingSummary } from '@/hooks/useDrawingSummary';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useSheets } from '@/hooks/useSheets';
import { useStore } from '@/hooks/useStore';

import CanvasLayout from '@/components/canvas/CanvasLayout';
import CanvasTopBar from '@/components/canvas/CanvasTopBar';
import Dock from '@/components/canvas/dock/Dock';
import CanvasBanners from '@/components/canvas/status/CanvasBanners';
import SessionPlaceholder from '@/components/canvas/status/SessionPlaceholder';
import UploadPlaceholder from '@/components/canvas/UploadPlaceholder';
import StackPage from '@/components/layout/StackPage';
import CanvasMenuSheet from '@/sheets/canvas/canvasMenu.sheet';
import LayersSheet from '@/sheets/canvas/layers.sheet';
import { useCopyOffer } from '@/sheets/canvas/useCopyOffer';
import { useDockSheets } from '@/sheets/canvas/useDockSheets';
import ChatSheet from '@/sheets/chat/chat.sheet';
import MoveOnlineSheet from '@/sheets/drawings/moveOnline.sheet';
import ParticipantsSheet from '@/sheets/participants/participants.sheet';

const Workspace = ({ session, document, editor }: Omit<OpenCanvas, 'camera'>): ReactElement => {
    const { openSheet } = useSheets();
    const camera = useCanvasCamera(document, session.getSavedView());
    const canvas = { session, document, editor, camera };
    const isReadOnly = useStore(editor.state, (state) => state.isReadOnly);
    const { palette, actions } = useDockSheets(canvas);
    const showCopyOffer = useCopyOffer(canvas);
    const { uploads, onAddImage } = useImageTool(canvas);
    useImageLimitPaywall(session);
    useRefusalToasts(editor);
    useSavedToolSettings(editor);

    const topBar = (
        <CanvasTopBar
            session={session}
            onOpenParticipants={() => void openSheet(ParticipantsSheet, { session, camera })}
            onOpenChat={() => void openSheet(ChatSheet, { session })}
            onOpenLayers={() => void openSheet(LayersSheet, { canvas })}
            onOpenMenu={() => void openSheet(CanvasMenuSheet, { session, camera })}
        />
    );
    const bottomBar = (
        <>
            <CanvasBanners
                session={session}
                onShowCopyOffer={showCopyOffer}
                onShowMove={({ id, title }) =>
                    void openSheet(MoveOnlineSheet, { drawingId: id, title })
                }
            />
            {!isReadOnly && (
                <Dock editor={editor} palette={palette} actions={actions} onAddImage={onAddImage} />
            )}
        </>
    );

    return (
        <CanvasLayout canvas={canvas} topBar={topBar} bottomBar={bottomBar}>
            {uploads.map((upload) => (
                <UploadPlaceholder key={upload.photoUri} upload={upload} camera={camera} />
            ))}
        </CanvasLayout>
    );
};

/** Remounts the workspace, and with it the camera, when `document` is replaced. */
const DocumentPage = (props: Pick<OpenCanvas, 'session' | 'document'>): ReactElement | null => {
    const editor = useEditor(props.session, props.document);
    return editor && <Workspace {...props} editor={editor} />;
};

const PlaceholderPage = ({ session }: Pick<OpenCanvas, 'session'>): ReactElement => {
    const formatMessage = useFormatMessage();
    const drawing = useDrawingSummary(session.drawingId);

    return (
        <StackPage title={drawing?.title || formatMessage('app.name')}>
            <SessionPlaceholder session={session} />
        </StackPage>
    );
};

const SessionPage = ({ session }: Pick<OpenCanvas, 'session'>): ReactElement => {
    const isFocused = useIsFocused();
    const document = useStore(session.status, (status) => status.document);
    const movedToDrawingId = useStore(session.status, (status) => status.movedToDrawingId);

    useEffect(() => {
        if (isFocused && movedToDrawingId) router.setParams({ id: movedToDrawingId });
    }, [isFocused, movedToDrawingId]);

    if (!document) return <PlaceholderPage session={session} />;
    return <DocumentPage session={session} document={document} />;
};

const CanvasPage = (): ReactElement | null => {
    const session = useDrawingSession(useLocalSearchParams<{ id: string }>().id);
    return session && <SessionPage session={session} />;
};

export default CanvasPage;
