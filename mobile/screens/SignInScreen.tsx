import { useNavigation, usePreventRemove, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';
import { useSignedInUser } from '@/contexts/SessionContext';
import { t } from '@/lib/i18n';

type SignInProps = StaticScreenProps<{ reason?: 'submit' | 'save' | 'expired'; email?: string }>;

/** Returns to the previous screen once the user is signed in. */
export function SignInScreen({ route: { params } }: SignInProps): ReactNode {
  const navigation = useNavigation();
  const isSignedIn = useSignedInUser() !== null;
  const [email, setEmail] = useState(params.email ?? '');
  const [step, setStep] = useState<'email' | 'code'>('email');

  usePreventRemove(step === 'code' && !isSignedIn, () => setStep('email'));

  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  if (step === 'code') return <CodeStep email={email} />;
  return (
    <EmailStep
      initialEmail={email}
      message={t(`account.signIn.reasons.${params.reason ?? 'default'}`)}
      onCodeSent={(recipientEmail) => {
        setEmail(recipientEmail);
        setStep('code');
      }}
    />
  );
}
