import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { launchProductionApp, renderRegisteredApp } from './support/launchProductionApp';
import { RECORDS, ROUTE_CASES } from './support/routeCases';

const HERMES_INTL_NAMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

function listRouteFiles() {
  return getMockContext('./src/app')
    .keys()
    .map((key) => key.replace(/^\.\/|\(\w+\)\/|\.js$/g, ''))
    .filter((file) => !file.endsWith('_layout'));
}

/** A phone cannot draw these strings, although the test renderer and a browser accept them. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

beforeAll(() => {
  Object.getOwnPropertyNames(Intl)
    .filter((name) => !HERMES_INTL_NAMES.includes(name))
    .forEach((name) => delete Intl[name]);
});

describe('the production entry', () => {
  test('shows sign-in on the first launch', async () => {
    require('../index');

    await renderRegisteredApp();

    expect(screen.getByRole('heading', { name: 'Sign in to Callwrap' })).toBeOnTheScreen();
  });

  test('has a case in ROUTE_CASES for every route file', () => {
    expect(ROUTE_CASES.map(({ file }) => file).sort()).toEqual(listRouteFiles().sort());
  });

  test.each(ROUTE_CASES)('renders the route $file', async ({ path, heading, account }) => {
    await launchProductionApp({ account, records: RECORDS });

    await act(async () => router.navigate(path));

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
    expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
  });
});
