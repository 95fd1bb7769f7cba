import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import DrawingsIllustration from '@/assets/art/drawings.svg';
import type { ReadonlyDocument } from '@/engine/document/types';
import { MissingImageError } from '@/engine/export/exportSvg';
import { colors, spacing } from '@/util/theme';

import { useLayers } from '@/hooks/canvas/useLayers';
import { useShareSvg } from '@/hooks/mutations/useShareSvg';
import { useDrawingSummary } from '@/hooks/useDrawingSummary';
import { useExportSummary } from '@/hooks/useExportSummary';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import type { DrawingSession } from '@/sync/session/types';

import AppText from '@/components/controls/AppText';
import Banner from '@/components/controls/Banner';
import ProgressBar from '@/components/controls/ProgressBar';
import RowGroup from '@/components/controls/RowGroup';
import SwitchRow from '@/components/controls/SwitchRow';
import TextButton from '@/components/controls/TextButton';
import ExportPreview from '@/components/export/ExportPreview';
import EmptyState from '@/components/layout/EmptyState';
import StackPage from '@/components/layout/StackPage';

type ExportFormProps = { session: DrawingSession; document: ReadonlyDocument };

const ExportForm = ({ session, document }: ExportFormProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const title = useDrawingSummary(session.drawingId)?.title ?? '';
    const [options, setOptions] = useState({ hasHiddenLayers: false, hasBackground: true });
    const summary = useExportSummary(document, options.hasHiddenLayers);
    const hiddenLayerCount = useLayers(document).filter(({ visible }) => !visible).length;
    const { shareSvg, progress, error } = useShareSvg(document, session.images);
    const isExporting = progress !== null;

    const footer = (
        <>
            {error && (
                <Banner
                    tone="danger"
                    icon={CircleAlert}
                    message={formatMessage(
                        error instanceof MissingImageError
                            ? 'export.missingImage'
                            : 'export.failed',
                    )}
                />
            )}
            {isExporting && (
                <ProgressBar label={formatMessage('export.progress')} fraction={progress} />
            )}
            <TextButton
                isLarge
                icon={Share}
                label={formatMessage('export.share')}
                isDisabled={summary === null}
                isLoading={isExporting}
                onPress={() => shareSvg({ title, ...options })}
            />
        </>
    );

    return (
        <StackPage title={formatMessage('export.title')} footer={footer}>
            {summary === null ? (
                <EmptyState
                    illustration={DrawingsIllustration}
                    title={formatMessage('export.empty.title')}
                    message={formatMessage(
                        document.getPathCount() > 0
                            ? 'export.empty.hiddenMessage'
                            : 'export.empty.message',
                    )}
                />
            ) : (
                <View style={styles.preview}>
                    <ExportPreview
                        label={formatMessage('export.preview', { title })}
                        document={document}
                        images={session.images}
                        {...options}
                    />
                    <AppText variant="caption" color={colors.secondaryText} style={styles.summary}>
                        {summary}
                    </AppText>
                </View>
            )}
            <RowGroup>
                <SwitchRow
                    icon={EyeOff}
                    label={formatMessage('export.hiddenLayers')}
                    description={formatMessage('export.hiddenLayersDescription', {
                        count: hiddenLayerCount,
                    })}
                    isOn={options.hasHiddenLayers}
                    isDisabled={isExporting}
                    onChange={(hasHiddenLayers) => setOptions({ ...options, hasHiddenLayers })}
                />
                <SwitchRow
                    icon={PaintBucket}
                    label={formatMessage('export.background')}
                    description={formatMessage('export.backgroundDescription')}
                    isOn={options.hasBackground}
                    isDisabled={isExporting}
                    onChange={(hasBackground) => setOptions({ ...options, hasBackground })}
                />
            </RowGroup>
        </StackPage>
    );
};

export default ExportForm;

const styles = StyleSheet.create({
    preview: { flexGrow: 1, gap: spacing.sm },
    summary: { textAlign: 'center' },
});
