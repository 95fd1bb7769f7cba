import Eraser from 'lucide-react-native/icons/eraser';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import LassoSelect from 'lucide-react-native/icons/lasso-select';
import Pen from 'lucide-react-native/icons/pen';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Shapes from 'lucide-react-native/icons/shapes';
import Spline from 'lucide-react-native/icons/spline';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { Editor } from '@/engine/editor/types';
import { colors, radii, sizes } from '@/util/theme';

import { useBarInsets } from '@/hooks/useBarInsets';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useStore } from '@/hooks/useStore';

import { SECTION_WIDTH } from '@/components/canvas/dock/DockSection';
import ToolButton from '@/components/canvas/dock/ToolButton';

const TOOLS = [
    { name: 'pen', icon: Pen },
    { name: 'eraser', icon: Eraser },
    { name: 'select', icon: LassoSelect },
    { name: 'anchor', icon: Spline },
    { name: 'shape', icon: Shapes },
] as const;

/** The tools, the image button, undo and redo. A narrower toolbar scrolls. */
export const TOOLBAR_WIDTH = (TOOLS.length + 3) * sizes.touchTarget;
/** Beside a tool's options the width is fixed, so that no button moves when the tool changes. */
const WIDE_TOOLBAR_WIDTH = 400;

type ToolbarProps = { editor: Editor; onAddImage: () => void };

const Toolbar = ({ editor, onAddImage }: ToolbarProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const tool = useStore(editor.state, (state) => state.tool);
    const canUndo = useStore(editor.state, (state) => state.canUndo);
    const canRedo = useStore(editor.state, (state) => state.canRedo);
    const { left, right } = useBarInsets();
    const isWide = useWindowDimensions().width - left - right >= WIDE_TOOLBAR_WIDTH + SECTION_WIDTH;

    return (
        <ScrollView
            horizontal
            role="toolbar"
            alwaysBounceHorizontal={false}
            showsHorizontalScrollIndicator={false}
            style={[styles.bar, { flexBasis: isWide ? WIDE_TOOLBAR_WIDTH : '100%' }]}
            contentContainerStyle={styles.buttons}
        >
            {TOOLS.map(({ name, icon }) => (
                <ToolButton
                    key={name}
                    icon={icon}
                    label={formatMessage(`tool.${name}`)}
                    isSelected={name === tool}
                    onPress={() => editor.setTool(name)}
                />
            ))}
            <ToolButton icon={ImagePlus} label={formatMessage('tool.image')} onPress={onAddImage} />
            <ToolButton
                icon={Undo2}
                label={formatMessage('tool.undo')}
                isDisabled={!canUndo}
                onPress={editor.undoEdit}
            />
            <ToolButton
                icon={Redo2}
                label={formatMessage('tool.redo')}
                isDisabled={!canRedo}
                onPress={editor.redoEdit}
            />
        </ScrollView>
    );
};

export default Toolbar;

const styles = StyleSheet.create({
    bar: {
        flexGrow: 0,
        height: sizes.tabBar,
        borderRadius: radii.lg,
        backgroundColor: colors.input,
    },
    buttons: { flexGrow: 1 },
});
