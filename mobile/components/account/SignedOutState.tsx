import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/constants/icons';
import { t } from '@/lib/i18n';

interface SignedOutStateProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Replaces a list that needs an account. */
export function SignedOutState(props: SignedOutStateProps): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      action={{
        label: t('account.signIn.title'),
        onPress: () => navigation.navigate('SignIn', {}),
      }}
    />
  );
}
