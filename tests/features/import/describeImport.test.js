import { describeRowProblem } from '../../../src/features/import/describeImport';

describe('describeRowProblem', () => {
  test('names a damaged record by its label instead of its collection key', () => {
    expect(describeRowProblem({ code: 'damaged_record', value: 'budgetCategories' })).toBe(
      'This “Budget category” entry is damaged',
    );
  });
});
