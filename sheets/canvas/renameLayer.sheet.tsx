import type { ReactElement } from 'react';

import type { Layer } from '@/engine/document/types';
import type { Editor } from '@/engine/editor/types';
import { parseLayerName } from '@/util/editorInputRules';

import { useFormatMessage } from '@/hooks/useFormatMessage';

import TextEditFrame from '@/sheets/TextEditFrame';

type RenameLayerSheetProps = { editor: Editor; layer: Layer };

const RenameLayerSheet = ({ editor, layer }: RenameLayerSheetProps): ReactElement => {
    const formatMessage = useFormatMessage();

    return (
        <TextEditFrame
            title={formatMessage('layers.renameTitle')}
            initialText={layer.name}
            field={{ label: formatMessage('layers.nameLabel'), selectTextOnFocus: true }}
            parseText={parseLayerName}
            onSubmit={async (name) => editor.renameLayer(layer.id, name)}
        />
    );
};

export default RenameLayerSheet;
