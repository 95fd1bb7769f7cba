import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useDrawingSession } from '@/hooks/useDrawingSession';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useLoadedDocument } from '@/hooks/useLoadedDocument';
import type { DrawingSession } from '@/sync/session/types';

import SessionPlaceholder from '@/components/canvas/status/SessionPlaceholder';
import ExportForm from '@/components/export/ExportForm';
import StackPage from '@/components/layout/StackPage';

const SessionExportPage = ({ session }: { session: DrawingSession }): ReactElement => {
    const formatMessage = useFormatMessage();
    const document = useLoadedDocument(session);
    if (document) return <ExportForm session={session} document={document} />;

    return (
        <StackPage title={formatMessage('export.title')}>
            <SessionPlaceholder session={session} />
        </StackPage>
    );
};

const ExportPage = (): ReactElement | null => {
    const session = useDrawingSession(useLocalSearchParams<{ id: string }>().id);
    return session && <SessionExportPage session={session} />;
};

export default ExportPage;
