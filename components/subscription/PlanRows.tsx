import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useIntl } from 'react-intl';

import { colors, sizes } from '@/util/theme';

import type { Member } from '@/context/authStore';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';

import Row from '@/components/controls/Row';
import RowGroup from '@/components/controls/RowGroup';

type PlanRowsProps = { user: Member };

const PlanRows = ({ user: { isPro, proExpiresAt } }: PlanRowsProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { formatDate } = useIntl();
    const { billing } = useRuntime();
    const { showError } = useToast();
    const hasLapsed = !isPro && proExpiresAt !== null;

    return (
        <RowGroup footnote={hasLapsed ? formatMessage('pro.lapsedNote') : undefined}>
            <Row
                label={formatMessage('pro.currentPlan')}
                value={formatMessage(isPro ? 'account.plan.pro' : 'account.plan.free')}
            />
            {proExpiresAt !== null && (
                <Row
                    label={formatMessage(isPro ? 'pro.activeUntil' : 'pro.endedOn')}
                    value={formatDate(proExpiresAt, {
                        year: 'numeric',
                        month: 'short',
                        day: 'numeric',
                    })}
                />
            )}
            {proExpiresAt !== null && (
                <Row
                    label={formatMessage('pro.manage')}
                    trailing={<ExternalLink size={sizes.icon} color={colors.secondaryText} />}
                    onPress={() => void billing.manage().catch(showError)}
                />
            )}
        </RowGroup>
    );
};

export default PlanRows;
