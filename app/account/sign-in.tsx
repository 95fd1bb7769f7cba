import { useEffect, useState, type ReactElement } from 'react';

import { navigateBack } from '@/util/navigation';

import type { Verification } from '@/hooks/mutations/useVerifySignInCode';
import { useAuth } from '@/hooks/useAuth';
import { useRuntime } from '@/hooks/useRuntime';

import CodeStep from '@/components/account/CodeStep';
import EmailStep from '@/components/account/EmailStep';
import UsernameStep from '@/components/account/UsernameStep';

type Step = { name: 'email' | 'code'; email: string } | { name: 'username'; token: string };

const SignInPage = (): ReactElement => {
    const { signInPrompt } = useRuntime();
    const { user } = useAuth();
    const [step, setStep] = useState<Step>({ name: 'email', email: user?.email ?? '' });

    useEffect(() => signInPrompt.handleScreenClosed, [signInPrompt]);

    const handleVerified = ({ token, isUsernameRequired }: Verification): void => {
        if (isUsernameRequired) setStep({ name: 'username', token });
        else navigateBack();
    };

    switch (step.name) {
        case 'email':
            return (
                <EmailStep
                    initialEmail={step.email}
                    onCodeSent={(email) => setStep({ name: 'code', email })}
                />
            );
        case 'code':
            return (
                <CodeStep
                    email={step.email}
                    onVerified={handleVerified}
                    onBack={() => setStep({ name: 'email', email: step.email })}
                />
            );
        case 'username':
            return <UsernameStep token={step.token} onSignedUp={navigateBack} />;
    }
};

export default SignInPage;
