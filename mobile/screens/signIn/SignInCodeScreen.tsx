import type { ReactNode } from 'react';
import { CodeStep } from '@/features/signIn/CodeStep';
import type { StackProps } from '@/navigation/routes';

export function SignInCodeScreen({ route, navigation }: StackProps<'SignInCode'>): ReactNode {
  return <CodeStep email={route.params.email} onBack={() => navigation.popTo('SignIn')} />;
}
