import { ScreenHeader } from './ScreenHeader';
import { TabHeader } from './TabHeader';
import { useIsWide } from './useIsWide';

/** The header of a screen that is pushed from Home on a phone and is top-level in the sidebar. */
export function DestinationHeader({ title, subtitle, action }) {
  return useIsWide() ? (
    <TabHeader title={title} caption={subtitle} action={action} />
  ) : (
    <ScreenHeader title={title} subtitle={subtitle} action={action} />
  );
}
