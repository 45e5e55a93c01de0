import { isNonUnionContract, isUnionContract, listRateUnits } from '../pay/contracts';

export function pickRate({ rateCents, rateUnit, guaranteedHours }) {
  return { rateCents, rateUnit, guaranteedHours };
}

export function pickRules({ contractType, ruleOverrides }) {
  return { contractType, ruleOverrides };
}

/** Returns 'non_union', 'sag_aftra' or 'standard': the contract that `contractType` is a variant of. */
export function getBaseContractType(contractType) {
  if (isUnionContract(contractType)) {
    return 'sag_aftra';
  }
  return isNonUnionContract(contractType) ? 'non_union' : 'standard';
}

/** Whether the contract and role have the unit and the guarantee of `rate`. */
export function isRateAllowed({ rateUnit, guaranteedHours }, { contractType, roleType }) {
  return (
    listRateUnits({ contractType, roleType }).includes(rateUnit) &&
    (guaranteedHours === null || isNonUnionContract(contractType))
  );
}

/** A device that has been offline since an app update lacks the contracts that it added. */
export function isContractCached(rates, contractType) {
  return rates.rateTable.some((entry) => entry.contractType === contractType);
}
