import Circle from 'lucide-react-native/icons/circle';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Slash from 'lucide-react-native/icons/slash';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';

import { isShapeClosed } from '@/engine/geometry/shapes';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useStore } from '@/hooks/useStore';

import BrushOptions from '@/components/canvas/dock/BrushOptions';
import DockSection from '@/components/canvas/dock/DockSection';
import FillButton from '@/components/canvas/dock/FillButton';
import type { ToolOptionsProps } from '@/components/canvas/dock/types';
import CommandButton from '@/components/controls/CommandButton';

const SHAPES = [
    { kind: 'line', icon: Slash },
    { kind: 'arrow', icon: MoveUpRight },
    { kind: 'rectangle', icon: Square },
    { kind: 'ellipse', icon: Circle },
] as const;

const ShapeOptions = ({ editor, palette, actions }: ToolOptionsProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const shapeKind = useStore(editor.state, (state) => state.shapeKind);
    const fillColor = useStore(editor.state, (state) => state.style.fillColor);

    return (
        <>
            <DockSection>
                {SHAPES.map(({ kind, icon }) => (
                    <CommandButton
                        key={kind}
                        icon={icon}
                        label={formatMessage(`shape.${kind}`)}
                        isChecked={kind === shapeKind}
                        onPress={() => editor.setToolOptions({ shapeKind: kind })}
                    />
                ))}
                <FillButton
                    fillColor={fillColor}
                    isDisabled={!isShapeClosed(shapeKind)}
                    onPress={actions.openFillColor}
                />
            </DockSection>
            <BrushOptions editor={editor} palette={palette} actions={actions} />
        </>
    );
};

export default ShapeOptions;
