import { listLaterDayChanges } from '../../../src/domain/shoots/shootEdit';
import { buildShoot } from '../../support/factories';

const savedShoot = buildShoot({ date: '2027-01-12' });

function getLaterChanges(changes, laterFields) {
  const laterShoot = buildShoot({ date: '2027-01-13', ...laterFields });
  const edit = { shoot: { ...savedShoot, ...changes }, savedShoot };
  return listLaterDayChanges(edit, [savedShoot, laterShoot])[0]?.changes;
}

describe('listLaterDayChanges', () => {
  test('applies only the term that changed', () => {
    const changes = getLaterChanges({ rateCents: 120000 }, { locationLabel: 'Stage 4' });

    expect(changes).toEqual({ rateCents: 120000 });
  });

  test.each([
    { date: '2027-01-11' },
    { isCanceled: true },
    { roleType: 'background' },
    { rateUnit: 'flat' },
    { rateCents: 120000 },
  ])('gives no new rate to a day with %o', (laterFields) => {
    expect(getLaterChanges({ rateCents: 120000 }, laterFields)).toBeUndefined();
  });

  test('ignores a change of times', () => {
    expect(getLaterChanges({ callTime: '09:00' })).toBeUndefined();
  });

  test('removes the pin of a later day together with its address', () => {
    const changes = getLaterChanges({ locationLabel: 'Stage 4' }, { lat: 34.1, lng: -119.1 });

    expect(changes).toEqual({ locationLabel: 'Stage 4', lat: null, lng: null });
  });

  test('also applies the rate when the new rules do not allow that of the later day', () => {
    const weeklyFields = { contractType: 'sag_aftra', rateUnit: 'weekly', rateCents: 445600 };

    expect(getLaterChanges({ contractType: 'non_union' }, weeklyFields)).toEqual({
      contractType: 'non_union',
      rateUnit: 'daily',
      rateCents: 100000,
    });
  });
});
