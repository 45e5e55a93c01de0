import { calculatePay } from '../../../src/domain/pay/calculatePay';
import { buildShoot } from '../../support/factories';

/** Returns one line of a $1,000 shoot from 07:00 to 12:00, or undefined. `payRules` is partial. */
export function calculateLine(lineId, { payRules, ...overrides } = {}) {
  const shoot = buildShoot({ wrapTime: '12:00', ...overrides });
  const { payLines } = calculatePay({ ...shoot, payRules: { ...shoot.payRules, ...payRules } });
  return payLines.find((line) => line.id === lineId);
}
