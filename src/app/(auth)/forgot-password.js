import { useLocalSearchParams } from 'expo-router';

import { ForgotPasswordScreen } from '../../features/auth/ForgotPasswordScreen';

export default function ForgotPasswordRoute() {
  const { email } = useLocalSearchParams();
  return <ForgotPasswordScreen initialEmail={email} />;
}
