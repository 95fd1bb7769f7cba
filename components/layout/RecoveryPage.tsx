import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import ErrorIllustration from '@/assets/art/error.svg';
import { colors } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';

import TextButton from '@/components/controls/TextButton';
import EmptyState from '@/components/layout/EmptyState';

/** Replaces the screens after a render error. Drawings keep saving and syncing meanwhile. */
const RecoveryPage = ({ retry }: ErrorBoundaryProps): ReactElement => {
    const formatMessage = useFormatMessage();

    return (
        <ScrollView style={styles.page} contentContainerStyle={styles.content}>
            <EmptyState
                illustration={ErrorIllustration}
                title={formatMessage('errorState.title')}
                message={formatMessage('recovery.message')}
            >
                <TextButton
                    isLarge
                    label={formatMessage('recovery.continue')}
                    onPress={() => void retry()}
                />
            </EmptyState>
        </ScrollView>
    );
};

export default RecoveryPage;

const styles = StyleSheet.create({
    page: { backgroundColor: colors.screen },
    content: { flexGrow: 1 },
});
