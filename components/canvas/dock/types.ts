import type { Editor } from '@/engine/editor/types';
import type { Palette } from '@/sync/palettes/types';

/** The dock's commands that open a sheet. The colour ones act on the selection, if there is one. */
export type DockActions = {
    openStrokeColor: () => void;
    openFillColor: () => void;
    openPalettes: () => void;
    openMoveToLayer: () => void;
};

export type ToolOptionsProps = { editor: Editor; palette: Palette; actions: DockActions };
