import { ScreenHeader } from './ScreenHeader';
import { TabHeader } from './TabHeader';
import { useBreakpoints } from './useBreakpoints';

/** The header of a screen that is pushed from Home on a phone and is top-level in the sidebar. */
export function DestinationHeader({ title, subtitle, action }) {
  const { isWide } = useBreakpoints();
  return isWide ? (
    <TabHeader title={title} caption={subtitle} action={action} />
  ) : (
    <ScreenHeader title={title} subtitle={subtitle} action={action} />
  );
}
