import { useEffect, useState } from 'react';

import type { Editor, PathStyle } from '@/engine/editor/types';
import { createStore } from '@/engine/store';

import type { OpenCanvas } from '@/hooks/canvas/types';
import { useAvailablePalettes } from '@/hooks/palettes/useAvailablePalettes';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useSheets } from '@/hooks/useSheets';
import { useStore } from '@/hooks/useStore';
import type { Palette } from '@/sync/palettes/types';

import type { DockActions } from '@/components/canvas/dock/types';
import ColorSheet from '@/sheets/canvas/color.sheet';
import MoveToLayerSheet from '@/sheets/canvas/moveToLayer.sheet';
import ChoosePaletteSheet from '@/sheets/palettes/choosePalette.sheet';

type StyleTarget = {
    style: PathStyle;
    changeStyle: (changes: Partial<PathStyle>) => void;
    startEyedropper?: () => void;
};

/** A colour goes to the selection if there is one, and otherwise to new paths. */
const getStyleTarget = (editor: Editor): StyleTarget => {
    const { selection, style } = editor.state.getState();
    if (selection) return { style: selection.style, changeStyle: editor.styleSelection };
    return {
        style,
        changeStyle: editor.setStyle,
        startEyedropper: () => editor.setTool('eyedropper'),
    };
};

/** Returns the commands that open the dock's sheets, and the palette chosen in one of them. */
export const useDockSheets = ({
    session: { drawingId },
    document,
    editor,
}: OpenCanvas): { palette: Palette; actions: DockActions } => {
    const formatMessage = useFormatMessage();
    const { openSheet } = useSheets();
    const [selectedPaletteId] = useState(() => createStore<string | null>(null));
    const { defaultPalette, getPalette } = useAvailablePalettes(drawingId);
    const palette = getPalette(useStore(selectedPaletteId));

    // A new default replaces the palette that was chosen for this visit.
    useEffect(() => selectedPaletteId.setState(null), [selectedPaletteId, defaultPalette?.id]);

    const actions: DockActions = {
        openStrokeColor: () => {
            const { style, changeStyle, startEyedropper } = getStyleTarget(editor);
            void openSheet(ColorSheet, {
                title: formatMessage('color.title'),
                palette,
                currentColor: style.strokeColor,
                initialColor: style.strokeColor,
                onSelect: (strokeColor) => changeStyle({ strokeColor }),
                onStartEyedropper: startEyedropper,
            });
        },
        openFillColor: () => {
            const { style, changeStyle } = getStyleTarget(editor);
            void openSheet(ColorSheet, {
                title: formatMessage('style.fill'),
                palette,
                currentColor: style.fillColor,
                initialColor: style.fillColor ?? style.strokeColor,
                onSelect: (fillColor) => changeStyle({ fillColor }),
                onRemoveFill: () => changeStyle({ fillColor: null }),
            });
        },
        openPalettes: () => void openSheet(ChoosePaletteSheet, { drawingId, selectedPaletteId }),
        openMoveToLayer: () => void openSheet(MoveToLayerSheet, { document, editor }),
    };
    return { palette, actions };
};
