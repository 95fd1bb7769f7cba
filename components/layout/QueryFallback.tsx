import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import ErrorState from '@/components/layout/ErrorState';
import LoadingState from '@/components/layout/LoadingState';

type QueryFallbackProps = {
    query: Pick<UseQueryResult, 'isError' | 'isPaused' | 'failureReason' | 'refetch'>;
};

/** The loading, error or offline state of a query that has no data. */
const QueryFallback = ({ query }: QueryFallbackProps): ReactElement => {
    // A paused query resumes by itself when the connection returns.
    if (query.isPaused) return <ErrorState error={query.failureReason} />;
    if (!query.isError) return <LoadingState />;

    return <ErrorState error={query.failureReason} onRetry={() => void query.refetch()} />;
};

export default QueryFallback;
