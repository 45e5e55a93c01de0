import { Children } from 'react';

import { ListRow } from '../../src/components/ListRow';
import { RowGroup } from '../../src/components/RowGroup';
import { Section } from '../../src/components/Section';

export function ListSection({ title, children }) {
  const rowCount = Children.count(children);
  return (
    <Section title={title} caption={String(rowCount)}>
      <RowGroup role="group" aria-label={title}>
        {rowCount > 0 ? children : <ListRow title="None" titleColor="onSurfaceVariant" />}
      </RowGroup>
    </Section>
  );
}
