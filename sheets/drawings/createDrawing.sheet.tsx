import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useSheets } from '@/hooks/useSheets';

import Row from '@/components/controls/Row';
import RowGroup from '@/components/controls/RowGroup';
import SheetFrame from '@/components/layout/SheetFrame';
import { useCreateDrawing } from '@/sheets/drawings/useCreateDrawing';

const CreateDrawingSheet = (): ReactElement => {
    const formatMessage = useFormatMessage();
    const { closeSheet } = useSheets();
    const creation = useCreateDrawing();

    const handleJoin = async (): Promise<void> => {
        await closeSheet();
        router.navigate('/community');
    };

    return (
        <SheetFrame title={formatMessage('create.title')}>
            <RowGroup>
                <Row
                    icon={Smartphone}
                    label={formatMessage('create.offline')}
                    description={formatMessage('create.offlineDescription')}
                    isLoading={creation.isCreatingOffline}
                    onPress={creation.onCreateOffline}
                />
                <Row
                    icon={Cloud}
                    label={formatMessage('create.online')}
                    description={formatMessage('create.onlineDescription')}
                    isLoading={creation.isCreatingOnline}
                    onPress={creation.onCreateOnline}
                />
                <Row
                    icon={Globe}
                    label={formatMessage('create.join')}
                    description={formatMessage('create.joinDescription')}
                    onPress={() => void handleJoin()}
                />
            </RowGroup>
        </SheetFrame>
    );
};

export default CreateDrawingSheet;
