import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { CardList } from '../../src/components/layout/CardList';
import { ListRow } from '../../src/components/ListRow';
import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/renderApp';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 358, height: 74 } } };

/** Pressing a row removes the others. */
function ShrinkingList() {
  const [titles, setTitles] = useState(['Harbor Lights', 'Night Desk', 'Paper Moons']);
  return (
    <CardList
      sections={[{ key: 'titles', items: titles }]}
      getItemKey={(title) => title}
      renderItem={(title) => <ListRow title={title} onPress={() => setTitles([title])} />}
    />
  );
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('CardList ignores a late layout event for a removed row', async () => {
  await renderScreen(<ShrinkingList />);
  const handleLayout = findLayoutHandler(screen.getByText('Paper Moons'));

  await pressButton('Harbor Lights');

  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});
