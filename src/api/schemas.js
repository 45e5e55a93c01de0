// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

import * as z from 'zod';

/**
 * Adjustment
 */
export const zAdjustment = z.object({
  id: z
    .string()
    .min(1)
    .max(64)
    .regex(/^[^\x00]*$/),
  label: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/),
  amountCents: z.int().gte(-100000000).lte(100000000),
  isBaseRateAdjustment: z.boolean(),
});

/**
 * AdjustmentPreset
 */
export const zAdjustmentPreset = z.object({
  id: z.string(),
  amountCents: z.int().gte(0).lte(100000000).nullable(),
  isBaseRateAdjustment: z.boolean(),
});

/**
 * AppleAuthRequest
 */
export const zAppleAuthRequest = z.object({
  identityToken: z
    .string()
    .max(8000)
    .regex(/^[^\x00]*$/),
  referralCode: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/)
    .nullish(),
  nonce: z
    .string()
    .min(1)
    .max(200)
    .regex(/^[^\x00]*$/),
  displayName: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/)
    .nullish(),
  authorizationCode: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/)
    .nullish(),
});

/**
 * AttachmentKind
 */
export const zAttachmentKind = z.enum([
  'receipt',
  'call_sheet',
  'voucher',
  'pay_stub',
  'pdf',
  'photo',
  'other',
]);

/**
 * Attachment
 *
 * Describes the uploaded file with the same id.
 */
export const zAttachment = z.object({
  id: z.uuid(),
  updatedAt: z.iso.datetime({ offset: true }),
  deletedAt: z.iso.datetime({ offset: true }).nullable(),
  changedAtByField: z
    .record(z.string(), z.iso.datetime({ offset: true }))
    .optional()
    .default({}),
  shootId: z.uuid().nullable(),
  paymentId: z.uuid().nullable(),
  expenseId: z.uuid().nullable(),
  kind: zAttachmentKind,
  name: z
    .string()
    .min(1)
    .max(200)
    .regex(/^[^\x00]*$/),
  mimeType: z
    .string()
    .min(1)
    .max(200)
    .regex(/^[^\x00]*$/),
  sizeBytes: z.int().gte(0).lte(25000000),
  remoteUrl: z.string().regex(/^\/files\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/),
  createdAt: z.iso.datetime({ offset: true }),
});

/**
 * AuthProvider
 */
export const zAuthProvider = z.enum(['email', 'apple', 'google']);

/**
 * BillingEventType
 *
 * Events with the same `occurredAt` apply in this order.
 */
export const zBillingEventType = z.enum([
  'payment_failed',
  'subscription_expired',
  'invoice_paid',
  'subscription_canceled',
]);

/**
 * BudgetCategory
 */
export const zBudgetCategory = z.object({
  id: z.uuid(),
  updatedAt: z.iso.datetime({ offset: true }),
  deletedAt: z.iso.datetime({ offset: true }).nullable(),
  changedAtByField: z
    .record(z.string(), z.iso.datetime({ offset: true }))
    .optional()
    .default({}),
  month: z.string().regex(/^(20[0-9]{2}|2100)-(0[1-9]|1[0-2])$/),
  name: z
    .string()
    .min(1)
    .max(200)
    .regex(/^[^\x00]*$/),
  plannedCents: z.int().gte(0).lte(100000000),
});

/**
 * ChangeEmailRequest
 */
export const zChangeEmailRequest = z.object({
  email: z.email(),
});

/**
 * ClaimWeekStart
 */
export const zClaimWeekStart = z.enum(['sunday', 'monday']);

/**
 * ContactCategory
 */
export const zContactCategory = z.enum(['casting', 'on_set', 'payroll']);

/**
 * Contact
 */
export const zContact = z.object({
  id: z.uuid(),
  updatedAt: z.iso.datetime({ offset: true }),
  deletedAt: z.iso.datetime({ offset: true }).nullable(),
  changedAtByField: z
    .record(z.string(), z.iso.datetime({ offset: true }))
    .optional()
    .default({}),
  name: z
    .string()
    .min(1)
    .max(200)
    .regex(/^[^\x00]*$/),
  category: zContactCategory,
  phone: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/)
    .nullable(),
  email: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/)
    .nullable(),
  company: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/)
    .nullable(),
  notes: z
    .string()
    .max(2000)
    .regex(/^[^\x00]*$/),
  productionIds: z.array(z.uuid()).max(500),
  distinctContactIds: z.array(z.uuid()).max(100),
});

/**
 * ContractType
 */
export const zContractType = z.enum([
  'standard',
  'non_union',
  'non_union_california',
  'sag_aftra',
  'sag_aftra_new_york',
  'sag_aftra_low_budget',
  'sag_aftra_commercial',
]);

/**
 * CustomLine
 */
export const zCustomLine = z.object({
  id: z
    .string()
    .min(1)
    .max(80)
    .regex(/^[^\x00]*$/),
  label: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/),
  amountCents: z.int().gte(-2000000000).lte(2000000000),
});

/**
 * CustomStudioZone
 */
export const zCustomStudioZone = z.object({
  id: z
    .string()
    .min(1)
    .max(80)
    .regex(/^[^\x00]*$/),
  name: z
    .string()
    .min(1)
    .max(200)
    .regex(/^[^\x00]*$/),
  lat: z.number().gte(-90).lte(90),
  lng: z.number().gte(-180).lte(180),
  radiusMiles: z.number().gt(0).lte(200),
});

/**
 * DayType
 */
export const zDayType = z.enum(['regular', 'sixth_day', 'seventh_day', 'holiday']);

/**
 * DeletionStatus
 */
export const zDeletionStatus = z.object({
  isDeleted: z.boolean(),
});

/**
 * EmailAuthMode
 */
export const zEmailAuthMode = z.enum(['sign_up', 'sign_in']);

/**
 * EmailAuthRequest
 */
export const zEmailAuthRequest = z.object({
  mode: zEmailAuthMode,
  email: z.email(),
  password: z
    .string()
    .min(8)
    .max(128)
    .regex(/^[^\x00]*$/),
  referralCode: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/)
    .nullish(),
});

/**
 * ErrorBody
 */
export const zErrorBody = z.object({
  code: z.string(),
  detail: z.string(),
});

/**
 * ExpenseCategory
 */
export const zExpenseCategory = z.enum([
  'commissions',
  'union_dues',
  'classes',
  'headshots_and_reels',
  'casting_sites',
  'wardrobe_and_makeup',
  'travel',
  'parking_and_tolls',
  'meals',
  'equipment',
  'other',
  'mileage',
]);

/**
 * Expense
 *
 * A mileage entry has `miles`; any other category has `amount_cents`.
 *
 * A commission takes the date of its payment unless `has_own_date` is true.
 */
export const zExpense = z.object({
  id: z.uuid(),
  updatedAt: z.iso.datetime({ offset: true }),
  deletedAt: z.iso.datetime({ offset: true }).nullable(),
  changedAtByField: z
    .record(z.string(), z.iso.datetime({ offset: true }))
    .optional()
    .default({}),
  date: z.iso.date(),
  category: zExpenseCategory,
  amountCents: z.int().gte(0).lte(100000000).nullable(),
  miles: z.number().gte(0).lte(10000).nullable(),
  note: z
    .string()
    .max(2000)
    .regex(/^[^\x00]*$/),
  shootId: z.uuid().nullable(),
  paymentId: z.uuid().nullable(),
  hasOwnDate: z.boolean(),
});

/**
 * FollowUpMethod
 */
export const zFollowUpMethod = z.enum(['call', 'email', 'text']);

/**
 * FollowUpRecipient
 */
export const zFollowUpRecipient = z.enum(['payroll', 'production', 'union']);

/**
 * FollowUp
 */
export const zFollowUp = z.object({
  id: z.uuid(),
  updatedAt: z.iso.datetime({ offset: true }),
  deletedAt: z.iso.datetime({ offset: true }).nullable(),
  changedAtByField: z
    .record(z.string(), z.iso.datetime({ offset: true }))
    .optional()
    .default({}),
  shootId: z.uuid(),
  at: z.iso.datetime({ offset: true }),
  method: zFollowUpMethod,
  recipient: zFollowUpRecipient,
  note: z
    .string()
    .max(2000)
    .regex(/^[^\x00]*$/),
});

/**
 * Goal
 */
export const zGoal = z.object({
  id: z.string().regex(/^(20[0-9]{2}|2100)-(0[1-9]|1[0-2])$/),
  updatedAt: z.iso.datetime({ offset: true }),
  deletedAt: z.iso.datetime({ offset: true }).nullable(),
  changedAtByField: z
    .record(z.string(), z.iso.datetime({ offset: true }))
    .optional()
    .default({}),
  targetCents: z.int().gte(0).lte(100000000),
});

/**
 * Health
 */
export const zHealth = z.object({
  status: z.literal('ok'),
});

/**
 * HealthPlanThreshold
 */
export const zHealthPlanThreshold = z.object({
  year: z.int(),
  thresholdCents: z.int().gte(0).lte(100000000),
});

/**
 * LineOverride
 */
export const zLineOverride = z.object({
  id: z
    .string()
    .min(1)
    .max(80)
    .regex(/^[^\x00]*$/),
  amountCents: z.int().gte(-2000000000).lte(2000000000),
});

/**
 * MailingDeadline
 */
export const zMailingDeadline = z.enum([
  'fifth_business_day',
  'fifteenth_business_day',
  'thursday_after_week',
]);

/**
 * MealBreak
 */
export const zMealBreak = z.object({
  id: z
    .string()
    .min(1)
    .max(80)
    .regex(/^[^\x00]*$/),
  start: z.string().regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/),
  isStartSecondOccurrence: z.boolean(),
  end: z
    .string()
    .regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/)
    .nullable(),
  isEndSecondOccurrence: z.boolean(),
  isPaid: z.boolean(),
  isPlanned: z.boolean(),
  isGrace: z.boolean(),
});

/**
 * MileageRate
 *
 * The IRS standard mileage rate from `start_month` until the next rate or the end of `year`.
 */
export const zMileageRate = z.object({
  year: z.int(),
  startMonth: z.int(),
  centsPerMile: z.number(),
});

/**
 * PasswordResetConfirmation
 */
export const zPasswordResetConfirmation = z.object({
  resetToken: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/),
  email: z.email(),
  code: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/),
  password: z
    .string()
    .min(8)
    .max(128)
    .regex(/^[^\x00]*$/),
});

/**
 * PasswordResetRequest
 */
export const zPasswordResetRequest = z.object({
  email: z.email(),
});

/**
 * PasswordResetTicket
 */
export const zPasswordResetTicket = z.object({
  resetToken: z.string(),
});

/**
 * PayRules
 *
 * A shoot's own copy of its rules, so that a rate update never rewrites past pay.
 */
export const zPayRules = z.object({
  overtimeAfterHours: z.int().gte(0).lte(24),
  overtimeFactor: z.number().gte(1).lte(10),
  doubleAfterHours: z.int().gte(0).lte(24).nullable(),
  roundingIncrementMinutes: z.int().gte(1).lte(60),
  maxUnpaidMealMinutes: z.int().gte(0).lte(1440).nullable(),
  mealPenaltyStepsCents: z.array(z.int().gte(0).lte(100000000)).max(12),
  nightPremiumPct: z.int().gte(0).lte(100),
  lateNightPremiumPct: z.int().gte(0).lte(100),
  nightPremiumIncludesOvertime: z.boolean(),
  goldenTimeAfterHours: z.int().gte(0).lte(24).nullable(),
  overtimeCapScaleMultiple: z.number().gte(1).lte(10).nullable(),
  forcedCallCapCents: z.int().gte(0).lte(100000000).nullable(),
  fittingHourly: z.boolean(),
  fittingMinimumMinutes: z.int().gte(0).lte(1440),
  fittingIncrementMinutes: z.int().gte(1).lte(60),
  mileageCentsPerMile: z.int().gte(0).lte(100000000),
  guaranteeIncludesOvertime: z.boolean(),
  mealPremiumHours: z.int().gte(0).lte(24),
  changeOutExemptMinutes: z.int().gte(0).lte(1440),
  travelOvertimeFactor: z.number().gte(1).lte(10).nullable(),
  weeklyOvertimeCapCents: z.int().gte(0).lte(100000000).nullable(),
  threeDayOvertimeCapCents: z.int().gte(0).lte(100000000).nullable(),
  periodForcedCallCapCents: z.int().gte(0).lte(100000000).nullable(),
  weekendFactor: z.number().gte(1).lte(10),
  scaleRateCents: z.int().gte(1).lte(100000000).nullable(),
});

/**
 * PaymentKind
 */
export const zPaymentKind = z.enum([
  'wages',
  'residual',
  'holding_fee',
  'use_fee',
  'reimbursement',
  'other',
]);

/**
 * PlanId
 */
export const zPlanId = z.enum(['monthly', 'quarterly', 'annual', 'lifetime']);

/**
 * BillingEvent
 */
export const zBillingEvent = z.object({
  id: z
    .string()
    .min(1)
    .max(200)
    .regex(/^[^\x00]*$/),
  userId: z.uuid(),
  occurredAt: z.iso.datetime({ offset: true }),
  type: zBillingEventType,
  plan: zPlanId.nullish(),
  periodEnd: z.iso.datetime({ offset: true }).nullish(),
});

/**
 * Plan
 */
export const zPlan = z.object({
  id: zPlanId,
  priceCents: z.int(),
  months: z.int().nullable(),
});

/**
 * PlanCatalog
 */
export const zPlanCatalog = z.object({
  plans: z.array(zPlan),
  checkoutUrl: z.url().min(1).max(2083).nullable(),
});

/**
 * PriorEarnings
 *
 * Union earnings without a payment record. `id` is the first month of their four quarters.
 */
export const zPriorEarnings = z.object({
  id: z
    .string()
    .min(1)
    .max(80)
    .regex(/^[^\x00]*$/),
  amountCents: z.int().gte(0).lte(100000000),
});

/**
 * Production
 *
 * `invoice_net_days` is null for a production that pays by payroll.
 */
export const zProduction = z.object({
  id: z.uuid(),
  updatedAt: z.iso.datetime({ offset: true }),
  deletedAt: z.iso.datetime({ offset: true }).nullable(),
  changedAtByField: z
    .record(z.string(), z.iso.datetime({ offset: true }))
    .optional()
    .default({}),
  title: z
    .string()
    .min(1)
    .max(200)
    .regex(/^[^\x00]*$/),
  year: z.int().gte(1880).lte(2100).nullable(),
  studio: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/)
    .nullable(),
  externalId: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/)
    .nullable(),
  payrollCompany: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/)
    .nullable(),
  invoiceNetDays: z.int().gte(0).lte(365).nullable(),
});

/**
 * ProviderAuthRequest
 */
export const zProviderAuthRequest = z.object({
  identityToken: z
    .string()
    .max(8000)
    .regex(/^[^\x00]*$/),
  referralCode: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/)
    .nullish(),
});

/**
 * PushResult
 */
export const zPushResult = z.object({
  revision: z.int(),
});

/**
 * RateUnit
 */
export const zRateUnit = z.enum(['daily', 'hourly', 'flat', 'three_day', 'weekly']);

/**
 * ReferralRequest
 */
export const zReferralRequest = z.object({
  referralCode: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/),
});

/**
 * ReferralSummary
 */
export const zReferralSummary = z.object({
  code: z.string(),
  joinedCount: z.int(),
  subscribedCount: z.int(),
  monthsEarned: z.int(),
  isReferred: z.boolean(),
  canEnterCode: z.boolean(),
});

/**
 * RefreshTokenRequest
 */
export const zRefreshTokenRequest = z.object({
  refreshToken: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/),
});

/**
 * Reimbursement
 *
 * Per diem or a repaid cost. It is not part of the gross.
 */
export const zReimbursement = z.object({
  id: z
    .string()
    .min(1)
    .max(80)
    .regex(/^[^\x00]*$/),
  label: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/),
  amountCents: z.int().gte(1).lte(100000000),
});

/**
 * Paycheck
 *
 * The actor's input on the pay of the shoot with the same id. The app derives the amounts.
 */
export const zPaycheck = z.object({
  id: z.uuid(),
  updatedAt: z.iso.datetime({ offset: true }),
  deletedAt: z.iso.datetime({ offset: true }).nullable(),
  changedAtByField: z
    .record(z.string(), z.iso.datetime({ offset: true }))
    .optional()
    .default({}),
  lineOverrides: z.array(zLineOverride).max(80),
  customLines: z.array(zCustomLine).max(30),
  reimbursements: z.array(zReimbursement).max(30),
  invoiceNumber: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/)
    .nullable(),
  expectedDate: z.iso.date().nullable(),
  dueDays: z.int().gte(0).lte(365),
  dismissedShortfallCents: z.int().gte(0).lte(2000000000),
  dismissedPaymentId: z.uuid().nullable(),
  dismissedSuggestions: z
    .array(
      z
        .string()
        .min(1)
        .max(80)
        .regex(/^[^\x00]*$/),
    )
    .max(20),
});

/**
 * RevocationReason
 */
export const zRevocationReason = z.enum([
  'account_deleted',
  'password_reset',
  'email_changed',
  'too_many_sessions',
]);

/**
 * RefreshErrorBody
 */
export const zRefreshErrorBody = z.object({
  code: z.string(),
  detail: z.string(),
  reason: zRevocationReason.nullable(),
});

/**
 * RoleType
 */
export const zRoleType = z.enum(['principal', 'background', 'stand_in', 'stunt']);

/**
 * DefaultRate
 */
export const zDefaultRate = z.object({
  roleType: zRoleType,
  rateCents: z.int().gte(1).lte(100000000),
  rateUnit: zRateUnit,
  guaranteedHours: z.int().gte(1).lte(16).nullable(),
});

/**
 * LateFeeRule
 */
export const zLateFeeRule = z.object({
  contractType: zContractType,
  roleType: zRoleType,
  mailingDeadline: zMailingDeadline,
  centsPerBusinessDay: z.int().gte(0).lte(100000000),
  maxCents: z.int().gte(0).lte(100000000),
});

/**
 * RateTableEntry
 */
export const zRateTableEntry = z.object({
  overtimeAfterHours: z.int().gte(0).lte(24),
  overtimeFactor: z.number().gte(1).lte(10),
  doubleAfterHours: z.int().gte(0).lte(24).nullable(),
  roundingIncrementMinutes: z.int().gte(1).lte(60),
  maxUnpaidMealMinutes: z.int().gte(0).lte(1440).nullable(),
  mealPenaltyStepsCents: z.array(z.int().gte(0).lte(100000000)).max(12),
  nightPremiumPct: z.int().gte(0).lte(100),
  lateNightPremiumPct: z.int().gte(0).lte(100),
  nightPremiumIncludesOvertime: z.boolean(),
  goldenTimeAfterHours: z.int().gte(0).lte(24).nullable(),
  overtimeCapScaleMultiple: z.number().gte(1).lte(10).nullable(),
  forcedCallCapCents: z.int().gte(0).lte(100000000).nullable(),
  fittingHourly: z.boolean(),
  fittingMinimumMinutes: z.int().gte(0).lte(1440),
  fittingIncrementMinutes: z.int().gte(1).lte(60),
  mileageCentsPerMile: z.int().gte(0).lte(100000000),
  guaranteeIncludesOvertime: z.boolean(),
  mealPremiumHours: z.int().gte(0).lte(24),
  changeOutExemptMinutes: z.int().gte(0).lte(1440),
  travelOvertimeFactor: z.number().gte(1).lte(10).nullable(),
  weeklyOvertimeCapCents: z.int().gte(0).lte(100000000).nullable(),
  threeDayOvertimeCapCents: z.int().gte(0).lte(100000000).nullable(),
  periodForcedCallCapCents: z.int().gte(0).lte(100000000).nullable(),
  weekendFactor: z.number().gte(1).lte(10),
  contractType: zContractType,
  roleType: zRoleType,
});

/**
 * RuleOverrides
 *
 * The actor's own values for pay rules. An absent key keeps the contract's value.
 */
export const zRuleOverrides = z.object({
  overtimeAfterHours: z.int().gte(0).lte(24).optional(),
  doubleAfterHours: z.int().gte(0).lte(24).nullish(),
  roundingIncrementMinutes: z.int().gte(1).lte(60).optional(),
  mealPenaltyStepsCents: z.array(z.int().gte(0).lte(100000000)).max(12).optional(),
  nightPremiumPct: z.int().gte(0).lte(100).optional(),
  lateNightPremiumPct: z.int().gte(0).lte(100).optional(),
  mileageCentsPerMile: z.int().gte(0).lte(100000000).optional(),
  guaranteeIncludesOvertime: z.boolean().optional(),
});

/**
 * ScaleRate
 *
 * The rows of `sag_aftra` apply to every contract except commercials.
 */
export const zScaleRate = z.object({
  contractType: zContractType,
  roleType: zRoleType,
  effectiveDate: z.iso.date(),
  dayRateCents: z.int().gte(1).lte(100000000),
  weekRateCents: z.int().gte(1).lte(100000000).nullable(),
  threeDayRateCents: z.int().gte(1).lte(100000000).nullable(),
});

/**
 * StoredFile
 */
export const zStoredFile = z.object({
  remoteUrl: z.string().regex(/^\/files\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/),
  mimeType: z.string(),
  sizeBytes: z.int(),
});

/**
 * StudioZone
 */
export const zStudioZone = z.object({
  id: z.string(),
  contractType: zContractType,
  lat: z.number().gte(-90).lte(90),
  lng: z.number().gte(-180).lte(180),
  radiusMiles: z.number(),
});

/**
 * Rates
 */
export const zRates = z.object({
  rateTable: z.array(zRateTableEntry),
  scaleRates: z.array(zScaleRate),
  adjustmentPresets: z.array(zAdjustmentPreset),
  studioZones: z.array(zStudioZone),
  lateFeeRules: z.array(zLateFeeRule),
  mileageRates: z.array(zMileageRate),
  healthPlanThresholds: z.array(zHealthPlanThreshold),
});

/**
 * SubscriptionStatus
 */
export const zSubscriptionStatus = z.enum([
  'trialing',
  'active',
  'past_due',
  'canceled',
  'expired',
]);

/**
 * Subscription
 *
 * Pro lasts until `proEndsAt`, whatever the `status`. It is null only for the lifetime plan.
 */
export const zSubscription = z.object({
  plan: zPlanId.nullable(),
  renewingPlan: zPlanId.nullable(),
  status: zSubscriptionStatus,
  trialEndsAt: z.iso.datetime({ offset: true }).nullable(),
  currentPeriodEnd: z.iso.datetime({ offset: true }).nullable(),
  creditedMonths: z.int(),
  proEndsAt: z.iso.datetime({ offset: true }).nullable(),
});

/**
 * Account
 *
 * `subscription` and `referral` are null until the address is verified.
 */
export const zAccount = z.object({
  id: z.uuid(),
  email: z.string(),
  emailVerified: z.boolean(),
  authProvider: zAuthProvider,
  createdAt: z.iso.datetime({ offset: true }),
  subscription: zSubscription.nullable(),
  referral: zReferralSummary.nullable(),
});

/**
 * AuthSession
 */
export const zAuthSession = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  account: zAccount,
});

/**
 * TaxForm
 */
export const zTaxForm = z.enum(['w2', '1099', 'cash']);

/**
 * Payment
 *
 * One check or deposit. `tax_rate_pct` estimates whichever of its amounts is null.
 *
 * `reimbursed_cents` is the part of wages received that is per diem or reimbursements. Null means
 * the reimbursements of its days.
 */
export const zPayment = z.object({
  id: z.uuid(),
  updatedAt: z.iso.datetime({ offset: true }),
  deletedAt: z.iso.datetime({ offset: true }).nullable(),
  changedAtByField: z
    .record(z.string(), z.iso.datetime({ offset: true }))
    .optional()
    .default({}),
  kind: zPaymentKind,
  receivedDate: z.iso.date().nullable(),
  postmarkDate: z.iso.date().nullable(),
  receivedCents: z.int().gte(0).lte(100000000).nullable(),
  payStubGrossCents: z.int().gte(0).lte(100000000).nullable(),
  reimbursedCents: z.int().gte(0).lte(100000000).nullable(),
  isPartial: z.boolean(),
  taxRatePct: z.number().gte(0).lte(100),
  payerName: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/)
    .nullable(),
  productionId: z.uuid().nullable(),
  taxForm: zTaxForm.nullable(),
  checkNumber: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/)
    .nullable(),
  note: z
    .string()
    .max(2000)
    .regex(/^[^\x00]*$/),
  shootIds: z.array(z.uuid()).max(366),
  distinctPaymentIds: z.array(z.uuid()).max(100),
});

/**
 * Theme
 */
export const zTheme = z.enum(['system', 'light', 'dark']);

/**
 * TimesBeforeWrap
 *
 * The planned wrap, and the planned and open meals, that a tap on Wrap replaced.
 */
export const zTimesBeforeWrap = z.object({
  wrapTime: z
    .string()
    .regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/)
    .nullable(),
  isWrapSecondOccurrence: z.boolean(),
  wrapsNextDay: z.boolean(),
  mealBreaks: z.array(zMealBreak).max(8),
});

/**
 * TokenPair
 */
export const zTokenPair = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});

/**
 * UnionStatus
 */
export const zUnionStatus = z.enum(['non_union', 'sag_aftra']);

/**
 * Profile
 *
 * The editable part of a user. Only the server creates it, with the user's id.
 */
export const zProfile = z.object({
  id: z.uuid(),
  updatedAt: z.iso.datetime({ offset: true }),
  deletedAt: z.iso.datetime({ offset: true }).nullable(),
  changedAtByField: z
    .record(z.string(), z.iso.datetime({ offset: true }))
    .optional()
    .default({}),
  displayName: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/),
  photoUrl: z
    .string()
    .regex(/^\/files\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/)
    .nullable(),
  reelUrl: z
    .string()
    .max(500)
    .regex(/^https?:\/\/[^\s\x00]+$/)
    .nullable(),
  taxRatePct: z.number().gte(0).lte(100),
  theme: zTheme,
  defaultRates: z.array(zDefaultRate).max(4),
  customStudioZones: z.array(zCustomStudioZone).max(20),
  defaultRoleType: zRoleType.nullable(),
  unionStatus: zUnionStatus.nullable(),
  workState: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  isSetupDismissed: z.boolean(),
  isMealReminderEnabled: z.boolean(),
  isWrapReminderEnabled: z.boolean(),
  isEveningReminderEnabled: z.boolean(),
  isOnSetNotificationEnabled: z.boolean(),
  isOverdueAlertEnabled: z.boolean(),
  agentCommissionPct: z.number().gte(0).lte(100),
  managerCommissionPct: z.number().gte(0).lte(100),
  invoiceDetails: z
    .string()
    .max(2000)
    .regex(/^[^\x00]*$/),
  healthPlanThresholdCents: z.int().gte(0).lte(100000000).nullable(),
  healthPlanThresholdYear: z.int().gte(2000).lte(2100).nullable(),
  healthPlanFirstQuarter: z.int().gte(1).lte(4).nullable(),
  healthPlanPriorEarnings: z.array(zPriorEarnings).max(40),
  claimWeekStart: zClaimWeekStart.nullable(),
});

/**
 * VerifyRequest
 */
export const zVerifyRequest = z.object({
  email: z.email(),
  code: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/),
});

/**
 * Violation
 *
 * A validation error without its input, which may be a password.
 */
export const zViolation = z.object({
  loc: z.array(z.union([z.string(), z.int()])),
  msg: z.string(),
  type: z.string(),
});

/**
 * ValidationErrorBody
 */
export const zValidationErrorBody = z.object({
  code: z.string(),
  detail: z.array(zViolation),
});

/**
 * WardrobeSource
 */
export const zWardrobeSource = z.enum(['mine', 'production']);

/**
 * WardrobeItem
 */
export const zWardrobeItem = z.object({
  id: z.uuid(),
  updatedAt: z.iso.datetime({ offset: true }),
  deletedAt: z.iso.datetime({ offset: true }).nullable(),
  changedAtByField: z
    .record(z.string(), z.iso.datetime({ offset: true }))
    .optional()
    .default({}),
  shootId: z.uuid(),
  name: z
    .string()
    .min(1)
    .max(200)
    .regex(/^[^\x00]*$/),
  source: zWardrobeSource,
  fitting: z.boolean(),
});

/**
 * WorkType
 */
export const zWorkType = z.enum(['shoot', 'fitting', 'travel', 'idle']);

/**
 * Shoot
 *
 * One day. A second occurrence is a time in the repeated hour of a daylight-saving change.
 */
export const zShoot = z.object({
  id: z.uuid(),
  updatedAt: z.iso.datetime({ offset: true }),
  deletedAt: z.iso.datetime({ offset: true }).nullable(),
  changedAtByField: z
    .record(z.string(), z.iso.datetime({ offset: true }))
    .optional()
    .default({}),
  productionId: z.uuid(),
  roleType: zRoleType,
  contractType: zContractType,
  budgetTierPct: z.union([z.literal(65), z.literal(35), z.literal(20)]).nullable(),
  workType: zWorkType,
  date: z.iso.date(),
  timeZone: z.string().regex(/^[A-Za-z0-9_+:\/-]{1,64}$/),
  callTime: z
    .string()
    .regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/)
    .nullable(),
  isCallSecondOccurrence: z.boolean(),
  wrapTime: z
    .string()
    .regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/)
    .nullable(),
  isWrapSecondOccurrence: z.boolean(),
  wrapsNextDay: z.boolean(),
  isWrapPlanned: z.boolean(),
  isMealUnanswered: z.boolean(),
  timesBeforeWrap: zTimesBeforeWrap.nullable(),
  stillOnSetAt: z.iso.datetime({ offset: true }).nullable(),
  checkInAt: z.iso.datetime({ offset: true }).nullable(),
  mealBreaks: z.array(zMealBreak).max(8),
  travelMinutes: z.int().gte(0).lte(1440),
  changeOutMinutes: z.int().gte(0).lte(1440),
  locationLabel: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/),
  workState: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  lat: z.number().gte(-90).lte(90).nullable(),
  lng: z.number().gte(-180).lte(180).nullable(),
  inZone: z.boolean().nullable(),
  milesOutside: z.number().gte(0).lte(12500).nullable(),
  rateCents: z.int().gte(1).lte(100000000),
  rateUnit: zRateUnit,
  guaranteedHours: z.int().gte(1).lte(16).nullable(),
  jobFeeId: z.uuid().nullable(),
  jobFeeCents: z.int().gte(1).lte(100000000).nullable(),
  isTentative: z.boolean(),
  isCanceled: z.boolean(),
  cancellationPayPct: z.int().gte(0).lte(100),
  ruleOverrides: zRuleOverrides,
  payRules: zPayRules,
  dayType: zDayType,
  isForcedCall: z.boolean(),
  fittingMinutes: z.int().gte(0).lte(1440).nullable(),
  adjustments: z.array(zAdjustment).max(30),
  notes: z
    .string()
    .max(2000)
    .regex(/^[^\x00]*$/),
});

/**
 * RecordBatch
 */
export const zRecordBatch = z.object({
  profiles: z.array(zProfile).optional(),
  productions: z.array(zProduction).optional(),
  shoots: z.array(zShoot).optional(),
  paychecks: z.array(zPaycheck).optional(),
  payments: z.array(zPayment).optional(),
  expenses: z.array(zExpense).optional(),
  followUps: z.array(zFollowUp).optional(),
  wardrobeItems: z.array(zWardrobeItem).optional(),
  contacts: z.array(zContact).optional(),
  attachments: z.array(zAttachment).optional(),
  goals: z.array(zGoal).optional(),
  budgetCategories: z.array(zBudgetCategory).optional(),
});

/**
 * PullPage
 */
export const zPullPage = z.object({
  records: zRecordBatch,
  cursor: z.int(),
  hasMore: z.boolean(),
  revision: z.int(),
  syncEpoch: z.uuid(),
});

/**
 * PushConflict
 */
export const zPushConflict = z.object({
  revision: z.int(),
  serverRecords: zRecordBatch,
});

/**
 * PushRequest
 */
export const zPushRequest = z.object({
  records: zRecordBatch,
  baseUpdatedAt: z.record(z.string(), z.unknown()).optional(),
});

/**
 * ApiConstants
 *
 * The values that a client needs and that no request or response schema states.
 */
export const zApiConstants = z.object({
  schemaVersion: z.int().optional().default(3),
  maxPushRecords: z.int().optional().default(500),
  maxFieldTimeCount: z.int().optional().default(64),
  maxFileBytes: z.int().optional().default(25000000),
  maxAccountBytes: z.int().optional().default(5000000000),
  minDate: z.iso.date().optional().default('2000-01-01'),
  maxDate: z.iso.date().optional().default('2100-12-31'),
  maxShootDate: z.iso.date().optional().default('2099-12-31'),
});
