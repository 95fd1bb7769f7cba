import type { ReactElement } from 'react';

import { parseTitle } from '@/util/inputRules';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';

import TextEditFrame from '@/sheets/TextEditFrame';

type RenameDrawingSheetProps = {
    drawingId: string;
    title: string;
};

const RenameDrawingSheet = ({ drawingId, title }: RenameDrawingSheetProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { library } = useRuntime();

    return (
        <TextEditFrame
            title={formatMessage('drawing.rename.title')}
            initialText={title}
            field={{ label: formatMessage('drawing.titleLabel'), selectTextOnFocus: true }}
            parseText={parseTitle}
            onSubmit={(newTitle) => library.renameDrawing(drawingId, newTitle)}
        />
    );
};

export default RenameDrawingSheet;
