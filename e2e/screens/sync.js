import { buildAttachment } from '../../tests/support/factories';
import { expect, goOffline, pickFile, pressButton } from '../support';

function buildFirstSyncScreen({ name, handleRoute, expectedText }) {
  return {
    name,
    accounts: ['new'],
    async open({ page, context }) {
      await context.route(`${process.env.E2E_API_URL}/sync?*`, handleRoute);
      await page.goto('/');
      await expect(page.getByText(expectedText)).toBeVisible();
    },
  };
}

/** Attaches a photo offline, then opens `path` and clicks the optional `buttonName`. */
function buildOfflineScreen({ name, path, buttonName, expectedText }) {
  return {
    name,
    accounts: ['new'],
    async open({ page }) {
      await page.goto('/files');
      await pressButton(page, 'Attach a file');
      await goOffline(page);
      await pickFile(page, 'Choose from library');
      await expect(page.getByText('Pending')).toBeVisible();
      await page.goto(path);
      if (buttonName) {
        await pressButton(page, buttonName);
      }
      await expect(page.getByText(expectedText)).toBeVisible();
    },
  };
}

export const syncScreens = [
  buildFirstSyncScreen({
    name: 'first-sync',
    // The request stays pending.
    handleRoute: () => {},
    expectedText: 'Getting your account ready',
  }),
  buildFirstSyncScreen({
    name: 'first-sync-error',
    handleRoute: (route) => route.abort(),
    expectedText: 'Can’t reach Callwrap',
  }),
  {
    name: 'backup-outdated',
    accounts: ['new'],
    async open({ page, context }) {
      await page.goto('/backup');
      await expect(page.getByText('Everything is backed up')).toBeVisible();
      const syncUrl = `${process.env.E2E_API_URL}/sync`;
      await context.route(`${syncUrl}?*`, (route) => route.continue({ url: syncUrl }));
      await page.reload();
      await expect(page.getByText('Update Callwrap to keep backing up')).toBeVisible();
    },
  },
  buildOfflineScreen({
    name: 'backup-offline',
    path: '/backup',
    expectedText: 'Waiting for signal',
  }),
  buildOfflineScreen({
    name: 'file-pending',
    path: '/files',
    buttonName: /Pending/,
    expectedText: 'Waiting to upload',
  }),
  buildOfflineScreen({
    name: 'sign-out-pending',
    path: '/profile',
    buttonName: /^Sign out/,
    expectedText: 'Sign out anyway',
  }),
  {
    name: 'file-on-other-device',
    accounts: ['new'],
    async open({ page, account }) {
      const attachment = buildAttachment();
      await account.pushRecords({ attachments: [attachment] });
      await page.goto(`/file/${attachment.id}`);
      await expect(page.getByText('Still on the other device')).toBeVisible();
    },
  },
];
