import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from '../../src/components/useAnnouncement';

describe('useAnnouncement', () => {
  test('announces each new message once', () => {
    const { rerender } = renderHook(useAnnouncement, { initialProps: null });

    ['Enter a rate.', 'Enter a rate.', null, 'Enter a title.'].forEach((message) =>
      rerender(message),
    );

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Enter a rate.'],
      ['Enter a title.'],
    ]);
  });
});
