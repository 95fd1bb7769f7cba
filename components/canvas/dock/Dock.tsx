import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToolName } from '@/engine/editor/types';
import { colors, radii } from '@/util/theme';

import { useStore } from '@/hooks/useStore';

import AnchorOptions from '@/components/canvas/dock/AnchorOptions';
import BrushOptions from '@/components/canvas/dock/BrushOptions';
import EraserOptions from '@/components/canvas/dock/EraserOptions';
import SelectionOptions from '@/components/canvas/dock/SelectionOptions';
import ShapeOptions from '@/components/canvas/dock/ShapeOptions';
import Toolbar from '@/components/canvas/dock/Toolbar';
import ToolHint from '@/components/canvas/dock/ToolHint';
import type { ToolOptionsProps } from '@/components/canvas/dock/types';

const EyedropperOptions = ({ editor }: ToolOptionsProps): ReactElement => (
    <ToolHint
        messageId="eyedropper.hint"
        onCancel={() => editor.setTool(editor.state.getState().drawingTool)}
    />
);

const OPTIONS_BY_TOOL: Record<ToolName, ComponentType<ToolOptionsProps>> = {
    pen: BrushOptions,
    eraser: EraserOptions,
    select: SelectionOptions,
    anchor: AnchorOptions,
    shape: ShapeOptions,
    eyedropper: EyedropperOptions,
};

type DockProps = ToolOptionsProps & { onAddImage: () => void };

/** The toolbar and the current tool's options, which stack above it or, given room, beside it. */
const Dock = ({ onAddImage, ...optionsProps }: DockProps): ReactElement => {
    const { editor } = optionsProps;
    const tool = useStore(editor.state, (state) => state.tool);
    const ToolOptions = OPTIONS_BY_TOOL[tool];

    return (
        <View style={styles.dock}>
            <Toolbar editor={editor} onAddImage={onAddImage} />
            <ToolOptions {...optionsProps} />
        </View>
    );
};

export default Dock;

const styles = StyleSheet.create({
    dock: {
        flexDirection: 'row',
        flexWrap: 'wrap-reverse',
        borderRadius: radii.lg,
        backgroundColor: colors.card,
    },
});
