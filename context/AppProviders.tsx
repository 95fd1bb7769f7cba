import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { IntlProvider } from 'react-intl';

import { LOCALE, messages } from '@/util/messages';

import type { AppRuntime } from '@/context/appRuntime';
import { RuntimeContext } from '@/context/RuntimeContext';
import { ServicesContext } from '@/context/ServicesContext';

type AppProvidersProps = {
    runtime: AppRuntime;
    children: ReactNode;
};

const AppProviders = ({ runtime, children }: AppProvidersProps): ReactElement => (
    <ServicesContext value={runtime.services}>
        <RuntimeContext value={runtime}>
            <QueryClientProvider client={runtime.queryClient}>
                <IntlProvider locale={LOCALE} messages={messages}>
                    {children}
                </IntlProvider>
            </QueryClientProvider>
        </RuntimeContext>
    </ServicesContext>
);

export default AppProviders;
