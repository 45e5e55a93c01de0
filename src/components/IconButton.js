import { sizes } from '../theme';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

/** A round button. `label` is read by screen readers only. */
export function IconButton({ icon, label, tone = 'plain', ...touchableProps }) {
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <IconCircle icon={icon} tone={tone} diameter={sizes.touchTarget} />
    </Touchable>
  );
}
