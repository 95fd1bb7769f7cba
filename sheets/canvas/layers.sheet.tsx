import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { LAYER_COUNT } from '@/engine/constants';

import type { OpenCanvas } from '@/hooks/canvas/types';
import { useLayers } from '@/hooks/canvas/useLayers';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useSheets } from '@/hooks/useSheets';
import { useStore } from '@/hooks/useStore';

import LayerRow from '@/components/canvas/LayerRow';
import CommandBar from '@/components/controls/CommandBar';
import CommandButton from '@/components/controls/CommandButton';
import RowGroup from '@/components/controls/RowGroup';
import SheetFrame from '@/components/layout/SheetFrame';
import RenameLayerSheet from '@/sheets/canvas/renameLayer.sheet';

const LayersSheet = ({ canvas }: { canvas: OpenCanvas }): ReactElement => {
    const { document, editor } = canvas;
    const formatMessage = useFormatMessage();
    const { openSheet } = useSheets();
    const layers = useLayers(document);
    const { activeLayerId, isReadOnly } = useStore(editor.state);
    const activeLayer = layers.find(({ id }) => id === activeLayerId);

    return (
        <SheetFrame title={formatMessage('layers.title')}>
            <RowGroup>
                {[...layers].reverse().map((layer) => (
                    <LayerRow key={layer.id} canvas={canvas} layer={layer} />
                ))}
            </RowGroup>
            {activeLayer && !isReadOnly && (
                <CommandBar>
                    <CommandButton
                        icon={ArrowUp}
                        label={formatMessage('layers.moveUp')}
                        isDisabled={activeLayer.index === LAYER_COUNT - 1}
                        onPress={() => editor.moveLayer(activeLayer.id, activeLayer.index + 1)}
                    />
                    <CommandButton
                        icon={ArrowDown}
                        label={formatMessage('layers.moveDown')}
                        isDisabled={activeLayer.index === 0}
                        onPress={() => editor.moveLayer(activeLayer.id, activeLayer.index - 1)}
                    />
                    <CommandButton
                        icon={Pencil}
                        label={formatMessage('layers.rename')}
                        onPress={() =>
                            void openSheet(RenameLayerSheet, { editor, layer: activeLayer })
                        }
                    />
                </CommandBar>
            )}
        </SheetFrame>
    );
};

export default LayersSheet;
