import BringToFront from 'lucide-react-native/icons/bring-to-front';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Layers from 'lucide-react-native/icons/layers';
import SendToBack from 'lucide-react-native/icons/send-to-back';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useStore } from '@/hooks/useStore';

import DockSection from '@/components/canvas/dock/DockSection';
import FillButton from '@/components/canvas/dock/FillButton';
import PaletteStrip from '@/components/canvas/dock/PaletteStrip';
import StyleSliders from '@/components/canvas/dock/StyleSliders';
import ToolHint from '@/components/canvas/dock/ToolHint';
import type { ToolOptionsProps } from '@/components/canvas/dock/types';
import CommandButton from '@/components/controls/CommandButton';

const SelectionOptions = ({ editor, palette, actions }: ToolOptionsProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const selection = useStore(editor.state, (state) => state.selection);
    const [isStyleExpanded, setIsStyleExpanded] = useState(false);
    if (!selection) return <ToolHint messageId="selection.hint" />;

    const hasVectorPaths = selection.imageCount < selection.pathIds.size;

    return (
        <>
            <DockSection>
                <CommandButton
                    icon={SlidersHorizontal}
                    label={formatMessage('selection.style')}
                    isExpanded={isStyleExpanded}
                    onPress={() => setIsStyleExpanded(!isStyleExpanded)}
                />
                <FillButton
                    fillColor={selection.style.fillColor}
                    isDisabled={!hasVectorPaths}
                    onPress={actions.openFillColor}
                />
                <CommandButton
                    icon={CopyPlus}
                    label={formatMessage('selection.copy')}
                    onPress={editor.copySelection}
                />
                <CommandButton
                    icon={BringToFront}
                    label={formatMessage('selection.bringToFront')}
                    caption={formatMessage('selection.front')}
                    onPress={editor.bringSelectionToFront}
                />
                <CommandButton
                    icon={SendToBack}
                    label={formatMessage('selection.sendToBack')}
                    caption={formatMessage('selection.back')}
                    onPress={editor.sendSelectionToBack}
                />
                <CommandButton
                    icon={Layers}
                    label={formatMessage('selection.moveToLayer')}
                    caption={formatMessage('selection.layer')}
                    onPress={actions.openMoveToLayer}
                />
                <CommandButton
                    isDestructive
                    icon={Trash}
                    label={formatMessage('common.delete')}
                    onPress={editor.deleteSelection}
                />
            </DockSection>
            {isStyleExpanded && hasVectorPaths && (
                <PaletteStrip
                    palette={palette}
                    color={selection.style.strokeColor}
                    onSelectColor={(strokeColor) => editor.styleSelection({ strokeColor })}
                    onOpenColor={actions.openStrokeColor}
                    onOpenPalettes={actions.openPalettes}
                />
            )}
            {isStyleExpanded && (
                <StyleSliders
                    pathStyle={selection.style}
                    hasWidth={hasVectorPaths}
                    onChange={editor.styleSelection}
                />
            )}
        </>
    );
};

export default SelectionOptions;
