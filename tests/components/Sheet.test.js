import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { Sheet } from '../../src/components/overlay/Sheet';
import { renderScreen } from '../support/renderApp';

function focusInput({ top, height }) {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 300, height),
  });
}

function resizeViewport(height) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });
}

describe('Sheet', () => {
  beforeEach(() => renderScreen(<Sheet title="Note" onClose={() => {}} />));

  test('hides the screen behind it from VoiceOver', () => {
    expect(screen.getByLabelText('Note')).toHaveProp('accessibilityViewIsModal', true);
  });

  test.each([
    { position: 'inside', top: 100, height: 50, expectedOffset: 0 },
    { position: 'below', top: 400, height: 50, expectedOffset: 198 },
    { position: 'taller than', top: 400, height: 350, expectedOffset: 400 },
  ])(
    'scrolls to $expectedOffset for a focused input $position the viewport',
    ({ top, height, expectedOffset }) => {
      focusInput({ top, height });

      resizeViewport(300);

      expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
        y: expectedOffset,
        animated: false,
      });
    },
  );
});
