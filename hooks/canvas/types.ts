import type { ReadonlyDocument } from '@/engine/document/types';
import type { Editor } from '@/engine/editor/types';
import type { CanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';
import type { DrawingSession } from '@/sync/session/types';

/** The objects behind an open Canvas screen. Each keeps its identity until the screen remounts. */
export type OpenCanvas = Readonly<{
    session: DrawingSession;
    document: ReadonlyDocument;
    editor: Editor;
    camera: CanvasCamera;
}>;
