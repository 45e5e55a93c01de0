import { screen } from '@testing-library/react-native';

import { renderHome, renderShootDetail } from './support';
import { MS_PER_MINUTE } from '../../../src/domain/dates';
import { advanceTime } from '../../support/interactions';

/** A component that renders again passes a new props object to each host element it creates. */
function collectHostProps() {
  const hostElements = screen.root.findAll((element) => typeof element.type === 'string');
  return new Map(hostElements.map((element) => [element, element.props]));
}

describe('PayClockCard on a minute tick', () => {
  test.each([
    { screenName: 'Home', renderRoute: renderHome },
    { screenName: 'Shoot detail', renderRoute: renderShootDetail },
  ])('renders only elements of its own card on $screenName', async ({ renderRoute }) => {
    await renderRoute({ time: '09:10' });
    // Lets the screen's own requests settle.
    await advanceTime(MS_PER_MINUTE);
    const previousProps = collectHostProps();

    await advanceTime(MS_PER_MINUTE);

    // Home and its card stay mounted under a pushed screen.
    const cards = screen.getAllByLabelText('Pay clock', { includeHiddenElements: true });
    const cardElements = new Set(cards.flatMap((card) => card.findAll(() => true)));
    const otherRenderedTypes = [...collectHostProps()]
      .filter(([element, props]) => props !== previousProps.get(element))
      .filter(([element]) => !cardElements.has(element))
      .map(([element]) => element.type);
    expect(screen.getByText('earned so far · 2 h 12 min')).toBeOnTheScreen();
    expect(otherRenderedTypes).toEqual([]);
  });
});
