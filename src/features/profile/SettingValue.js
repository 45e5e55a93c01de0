import { AppText } from '../../components/AppText';

/** The trailing value of a row, or the muted `fallback` while there is none. */
export function SettingValue({ value, fallback }) {
  if (!value) {
    return <AppText color="onSurfaceVariant">{fallback}</AppText>;
  }
  return <AppText variant="amount">{value}</AppText>;
}
