import { useLocalSearchParams } from 'expo-router';

import { SignUpScreen } from '../../features/auth/SignUpScreen';

export default function SignUpRoute() {
  const { email } = useLocalSearchParams();
  return <SignUpScreen initialEmail={email} />;
}
