import { readImportFile } from '../../../src/domain/import/file/readImportFile';
import { getDefaultImportConfig } from '../../../src/domain/import/planImport';
import { buildPreview } from '../../../src/features/import/buildPreview';
import { selectProfile } from '../../../src/store/selectors';
import { buildState, DEFAULT_CLOCK } from '../../support/buildState';

/** Plans the import of text or bytes into `state`, by default a new account. */
export async function planFile(content, { state = buildState({}), config } = {}) {
  const account = {
    deletedIds: new Set(),
    ...state,
    profile: selectProfile(state),
    timeZone: 'America/Los_Angeles',
  };
  const file = await readImportFile(Uint8Array.from(Buffer.from(content)));
  const defaultConfig = getDefaultImportConfig(file.tables, account);
  return buildPreview(file, { ...defaultConfig, ...config }, { account, clock: DEFAULT_CLOCK });
}

/** Plans a job list of one $200 day on 2026-05-04, with `cells` by header added or replaced. */
export function planRow(cells, options) {
  const row = { Date: '5/4/26', Show: 'Pine Ridge', Gross: '200', ...cells };
  const lines = [Object.keys(row), Object.values(row)].map((values) => values.join('\t'));
  return planFile(lines.join('\n'), options);
}
