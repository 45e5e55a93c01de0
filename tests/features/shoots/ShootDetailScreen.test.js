import { screen } from '@testing-library/react-native';

import {
  buildAttachment,
  buildFollowUp,
  buildPaycheck,
  buildWardrobeItem,
  buildWrappedShoot,
} from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { HARBOR_LIGHTS, renderShootRoute } from '../editor/support';

const shoot = buildWrappedShoot({ productionId: HARBOR_LIGHTS.id });
const paychecks = [buildPaycheck({ id: shoot.id })];

function renderDetail(records) {
  return renderShootRoute(`/shoot/${shoot.id}`, { records: { shoots: [shoot], ...records } });
}

describe('ShootDetailScreen', () => {
  test('opens the calculator', async () => {
    const { getPathname } = await renderDetail();

    await pressButton('Calculate pay');

    expect(getPathname()).toBe(`/shoot/${shoot.id}/pay`);
  });

  test('opens the saved paycheck', async () => {
    const { getPathname } = await renderDetail({ paychecks });

    await pressButton(/^Paycheck/);

    expect(getPathname()).toBe(`/paycheck/${shoot.id}`);
  });

  test('cancels a shoot without a paycheck in one press', async () => {
    const { listRecords } = await renderDetail();

    await pressButton('Cancel shoot');

    expect(listRecords('shoots')[0].isCanceled).toBe(true);
  });

  test('asks before canceling a shoot with an unpaid paycheck', async () => {
    const { listRecords } = await renderDetail({ paychecks });

    await pressButton('Cancel shoot');
    await pressButton('Keep shoot');

    expect(listRecords('shoots')[0].isCanceled).toBe(false);
  });

  test('restores a canceled shoot', async () => {
    const { listRecords } = await renderDetail({ shoots: [{ ...shoot, isCanceled: true }] });

    await pressButton('Restore shoot');

    expect(listRecords('shoots')[0].isCanceled).toBe(false);
  });

  test('names what is deleted with the shoot and what stays', async () => {
    await renderDetail({
      paychecks,
      followUps: [buildFollowUp({ paycheckId: shoot.id })],
      wardrobeItems: [buildWardrobeItem({ shootId: shoot.id })],
      attachments: [buildAttachment({ shootId: shoot.id })],
    });

    await pressButton('Delete shoot');

    expect(
      screen.getByText(
        /its \$1,750\.00 paycheck, 1 follow-up, 1 wardrobe item\. Its file stays in Files\./,
      ),
    ).toBeOnTheScreen();
  });

  test('deletes the shoot and leaves after confirmation', async () => {
    const { getPathname, listRecords } = await renderDetail();

    await pressButton('Delete shoot');
    await pressButton('Delete');

    expect(listRecords('shoots')).toEqual([]);
    expect(getPathname()).toBe('/');
  });

  test('shows the not-found screen for an unknown id', async () => {
    await renderDetail({ shoots: [] });

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});
