import {
  findLatestShoot,
  getDefaultContractType,
  getDefaultRate,
  OPTIONAL_SHOOT_FIELDS,
} from './shootDefaults';
import { buildPayRules } from '../pay/payRules';

const DEFAULT_ROLE_TYPE = 'principal';
const DEFAULT_CALL_TIME = '07:00';

/** Returns the unsaved shoot that a new form starts from, and the `rateSource` of its rate. */
export function buildDraftShoot({ date, timeZone }, rateSources) {
  const { shoots, defaultRates, rates } = rateSources;
  const roleType = (findLatestShoot(shoots) ?? defaultRates[0])?.roleType ?? DEFAULT_ROLE_TYPE;
  const { source, ...rate } = getDefaultRate({ roleType, date }, rateSources);
  const shoot = {
    ...rate,
    roleType,
    contractType: getDefaultContractType(shoots, roleType),
    date,
    timeZone,
    callTime: DEFAULT_CALL_TIME,
    ...OPTIONAL_SHOOT_FIELDS,
  };
  return { shoot: { ...shoot, payRules: buildPayRules(rates, shoot) }, rateSource: source };
}
