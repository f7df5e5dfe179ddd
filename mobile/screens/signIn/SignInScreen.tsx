import type { ReactNode } from 'react';
import { EmailStep } from '@/features/signIn/EmailStep';
import type { StackProps } from '@/navigation/routes';

export function SignInScreen({ navigation }: StackProps<'SignIn'>): ReactNode {
  return <EmailStep onSent={(email) => navigation.navigate('SignInCode', { email })} />;
}
