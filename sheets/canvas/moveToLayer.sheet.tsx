import type { ReactElement } from 'react';

import { isLayerEditable } from '@/engine/document/layers';
import type { Layer } from '@/engine/document/types';

import type { OpenCanvas } from '@/hooks/canvas/types';
import { useLayers } from '@/hooks/canvas/useLayers';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useSheets } from '@/hooks/useSheets';
import { useStore } from '@/hooks/useStore';

import Row from '@/components/controls/Row';
import RowGroup from '@/components/controls/RowGroup';
import SheetFrame from '@/components/layout/SheetFrame';

type MoveToLayerSheetProps = Pick<OpenCanvas, 'document' | 'editor'>;

const MoveToLayerSheet = ({ document, editor }: MoveToLayerSheetProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { closeSheet } = useSheets();
    const layers = useLayers(document);
    const currentLayerId = useStore(editor.state, (state) => state.selection?.layerId);

    const getRestriction = ({ locked, visible }: Layer): string | undefined => {
        if (locked) return formatMessage('layers.locked');
        return visible ? undefined : formatMessage('layers.hidden');
    };

    const handleMove = (layerId: string): void => {
        editor.moveSelectionToLayer(layerId);
        void closeSheet();
    };

    return (
        <SheetFrame title={formatMessage('selection.moveToLayer')}>
            <RowGroup>
                {[...layers].reverse().map((layer) => (
                    <Row
                        key={layer.id}
                        label={layer.name}
                        value={getRestriction(layer)}
                        isChecked={layer.id === currentLayerId}
                        isDisabled={!isLayerEditable(layer)}
                        onPress={() => handleMove(layer.id)}
                    />
                ))}
            </RowGroup>
        </SheetFrame>
    );
};

export default MoveToLayerSheet;
