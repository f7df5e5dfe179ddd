import { useEffect, type ReactNode } from 'react';
import { CodeStep } from '@/features/signIn/CodeStep';
import { useCodeAddress } from '@/features/signIn/useCodeAddress';
import type { StackProps } from '@/navigation/routes';

export function SignInCodeScreen({ route, navigation }: StackProps<'SignInCode'>): ReactNode {
  const email = useCodeAddress(route.params?.email);

  useEffect(() => {
    if (!email) navigation.popTo('SignIn');
  }, [email, navigation]);

  if (!email) return null;
  return <CodeStep email={email} onBack={() => navigation.popTo('SignIn')} />;
}
