import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { CodeStep } from '../../components/auth/CodeStep';
import { EmailStep } from '../../components/auth/EmailStep';
import { StackScreen } from '../../components/ui/StackScreen';
import { needsRegistration } from '../../domain/accounts/registration';
import { setPendingLink } from '../../store/deepLinkStore';
import { useSessionStore } from '../../store/sessionStore';
import type { Account } from '../../types/api';
import type { RootScreenProps } from '../../types/navigation';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): ReactElement {
  const expiredSessionEmail = useSessionStore((state) => state.session?.email);
  const [email, setEmail] = useState(expiredSessionEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [account, setAccount] = useState<Account | null>(null);
  const { skipsRegistration, nextLink } = route.params ?? {};

  // Going back from the code step returns to the email step.
  usePreventRemove(isCodeSent && account === null, () => setIsCodeSent(false));

  useEffect(() => {
    if (account === null) return;
    const isAboveTabs = navigation.getState().routes.at(-2)?.name === 'Tabs';
    const opensRegistration = isAboveTabs && !skipsRegistration && needsRegistration(account);
    if (opensRegistration) navigation.replace('Registration');
    else navigation.goBack();
    if (nextLink) setPendingLink(nextLink);
  }, [account, navigation, nextLink, skipsRegistration]);

  function showCodeStep(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  return (
    <StackScreen>
      {isCodeSent ? (
        <CodeStep
          email={email}
          onChangeEmail={() => setIsCodeSent(false)}
          onSignedIn={(signedInAccount) => setAccount(signedInAccount)}
        />
      ) : (
        <EmailStep defaultEmail={email} onCodeSent={showCodeStep} />
      )}
    </StackScreen>
  );
}
