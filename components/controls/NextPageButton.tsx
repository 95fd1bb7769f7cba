import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useFormatMessage } from '@/hooks/useFormatMessage';

import TextButton from '@/components/controls/TextButton';

type NextPageButtonProps = {
    label: string;
    query: UseInfiniteQueryResult;
};

/** Ends a paged list. It shows that the next page is loading, and retries it after a failure. */
const NextPageButton = ({ label, query }: NextPageButtonProps): ReactElement | null => {
    const formatMessage = useFormatMessage();
    if (!query.hasNextPage) return null;

    return (
        <TextButton
            variant="link"
            label={query.isFetchNextPageError ? formatMessage('nextPage.failed') : label}
            isLoading={query.isFetchingNextPage}
            isDisabled={query.isPaused}
            onPress={() => void query.fetchNextPage({ cancelRefetch: false })}
        />
    );
};

export default NextPageButton;
