import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { DoubleTapGuard } from '../../src/components/DoubleTapGuard';
import { Touchable } from '../../src/components/Touchable';
import { flushPromises } from '../support/clock';

describe('DoubleTapGuard', () => {
  test.each([
    { isScreenReaderEnabled: false, expectedCount: 1 },
    { isScreenReaderEnabled: true, expectedCount: 0 },
  ])(
    'mounts $expectedCount overlays after a tap when isScreenReaderEnabled is $isScreenReaderEnabled',
    async ({ isScreenReaderEnabled, expectedCount }) => {
      AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isScreenReaderEnabled);
      render(
        <DoubleTapGuard>
          <Touchable aria-label="Save" />
        </DoubleTapGuard>,
      );
      await act(flushPromises);

      fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX: 100, pageY: 200 } });

      expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(expectedCount);
    },
  );
});
