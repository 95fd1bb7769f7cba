import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useUpdateDrawingAccess } from '@/hooks/mutations/useUpdateDrawingAccess';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import Row from '@/components/controls/Row';
import RowGroup from '@/components/controls/RowGroup';
import { useConfirm } from '@/sheets/useConfirm';

const OPTIONS = [
    { visibility: 'private', icon: Lock },
    { visibility: 'community', icon: Globe },
] as const;

type VisibilityRowsProps = { drawing: Schemas['Drawing'] };

const VisibilityRows = ({ drawing }: VisibilityRowsProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const confirmAction = useConfirm();
    const update = useUpdateDrawingAccess(drawing.id);

    const handleSelect = async (visibility: Schemas['Visibility']): Promise<void> => {
        if (visibility === drawing.visibility) return;
        const isConfirmed = await confirmAction({
            title: formatMessage(`visibility.${visibility}.title`),
            message: formatMessage(`visibility.${visibility}.message`),
            confirmLabel: formatMessage(`visibility.${visibility}.confirm`),
        });
        if (isConfirmed) update.mutate({ visibility });
    };

    return (
        <RowGroup title={formatMessage('visibility.title')}>
            {OPTIONS.map(({ visibility, icon }) => (
                <Row
                    key={visibility}
                    icon={icon}
                    label={formatMessage(`visibility.${visibility}`)}
                    description={formatMessage(`visibility.${visibility}.description`)}
                    isChecked={visibility === drawing.visibility}
                    isLoading={update.isPending && update.variables.visibility === visibility}
                    onPress={() => void handleSelect(visibility)}
                />
            ))}
        </RowGroup>
    );
};

export default VisibilityRows;
