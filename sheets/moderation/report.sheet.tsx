import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { cleanText, MAX_REPORT_DETAILS_LENGTH } from '@/util/textLimits';
import { sizes } from '@/util/theme';

import type { Schemas } from '@/api/types';
import { useCreateReport } from '@/hooks/mutations/useCreateReport';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useSheets } from '@/hooks/useSheets';

import Row from '@/components/controls/Row';
import RowGroup from '@/components/controls/RowGroup';
import TextButton from '@/components/controls/TextButton';
import TextField from '@/components/controls/TextField';
import SheetFrame from '@/components/layout/SheetFrame';
import { countCodePoints } from '@/engine/text';
import { useConfirmDiscard } from '@/sheets/useConfirmDiscard';

type ReportReason = Schemas['ReportReason'];

const REASONS: ReportReason[] = [
    'spam',
    'harassment',
    'hate',
    'sexual',
    'violence',
    'vandalism',
    'other',
];

export type ReportSubject = Omit<Schemas['CreateReportRequest'], 'reason' | 'details'>;

type ReportSheetProps = {
    subject: ReportSubject;
    /** The drawing's title, the message's text or the username. */
    subjectName: string;
    /** Called after the sheet has closed. */
    onReported?: () => void;
};

/** Asks for a reason, and then for optional details. */
const ReportSheet = ({ subject, subjectName, onReported }: ReportSheetProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { closeSheet } = useSheets();
    const confirmDiscard = useConfirmDiscard();
    const report = useCreateReport();
    const [reason, setReason] = useState<ReportReason | null>(null);
    const [detailsText, setDetailsText] = useState('');

    const details = cleanText(detailsText);
    const excessCount = countCodePoints(details) - MAX_REPORT_DETAILS_LENGTH;

    const handleSuccess = async (): Promise<void> => {
        await closeSheet();
        onReported?.();
    };

    const handleDismissAttempt = async (): Promise<void> => {
        if (await confirmDiscard()) await closeSheet();
    };

    return (
        <SheetFrame
            title={formatMessage(`report.title.${subject.subjectType}`)}
            subtitle={subjectName}
            onDismissAttempt={details ? () => void handleDismissAttempt() : undefined}
        >
            {reason === null ? (
                <RowGroup
                    title={formatMessage('report.question')}
                    footnote={formatMessage('report.privacy')}
                >
                    {REASONS.map((option) => (
                        <Row
                            key={option}
                            hasChevron
                            label={formatMessage(`report.reason.${option}`)}
                            onPress={() => setReason(option)}
                        />
                    ))}
                </RowGroup>
            ) : (
                <>
                    <RowGroup>
                        <Row
                            label={formatMessage(`report.reason.${reason}`)}
                            value={formatMessage('report.changeReason')}
                            onPress={() => setReason(null)}
                        />
                    </RowGroup>
                    <TextField
                        multiline
                        label={formatMessage('report.details')}
                        value={detailsText}
                        error={
                            excessCount > 0
                                ? formatMessage('textLimit.exceeded', { count: excessCount })
                                : null
                        }
                        onChangeText={setDetailsText}
                        style={styles.details}
                    />
                    <TextButton
                        isLarge
                        label={formatMessage('report.send')}
                        isDisabled={excessCount > 0}
                        isLoading={report.isPending || report.isSuccess}
                        onPress={() =>
                            report.mutate(
                                { ...subject, reason, details: details || null },
                                { onSuccess: handleSuccess },
                            )
                        }
                    />
                </>
            )}
        </SheetFrame>
    );
};

export default ReportSheet;

const styles = StyleSheet.create({
    details: { height: 2 * sizes.row, verticalAlign: 'top' },
});
