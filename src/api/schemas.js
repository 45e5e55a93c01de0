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
});

/**
 * AttachmentKind
 */
export const zAttachmentKind = z.enum(['receipt', 'call_sheet', 'pdf', 'photo', 'other']);

/**
 * Attachment
 *
 * Describes the uploaded file with the same id.
 */
export const zAttachment = z.object({
  id: z.uuid(),
  updatedAt: z.iso.datetime({ offset: true }),
  deletedAt: z.iso.datetime({ offset: true }).nullable(),
  shootId: z.uuid().nullable(),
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
export const zContractType = z.enum(['standard', 'sag_aftra', 'sag_aftra_new_york']);

/**
 * CustomStudioZone
 */
export const zCustomStudioZone = z.object({
  lat: z.number().gte(-90).lte(90),
  lng: z.number().gte(-180).lte(180),
  radiusMiles: z.number().gt(0).lte(200),
});

/**
 * DayType
 */
export const zDayType = z.enum(['regular', 'sixth_day', 'seventh_day', 'holiday']);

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
  paycheckId: z.uuid(),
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
  targetCents: z.int().gte(0).lte(100000000),
});

/**
 * Health
 */
export const zHealth = z.object({
  status: z.literal('ok'),
});

/**
 * MealBreak
 */
export const zMealBreak = z.object({
  start: z.string().regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/),
  end: z
    .string()
    .regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/)
    .nullable(),
  isPaid: z.boolean(),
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
 * PayLineKind
 */
export const zPayLineKind = z.enum([
  'base',
  'overtime',
  'meal_penalty',
  'night_premium',
  'fitting',
  'mileage',
  'adjustment',
  'other',
]);

/**
 * PayLine
 */
export const zPayLine = z.object({
  id: z
    .string()
    .min(1)
    .max(80)
    .regex(/^[^\x00]*$/),
  kind: zPayLineKind,
  label: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/)
    .nullable(),
  amountCents: z.int().gte(-2000000000).lte(2000000000),
  isEdited: z.boolean(),
  calculatedCents: z.int().gte(-2000000000).lte(2000000000).nullable(),
  quantities: z.record(z.string(), z.union([z.number(), z.array(z.number()).max(64)])),
});

/**
 * PayRules
 *
 * A shoot's own copy of its rules, so that a rate update never rewrites past pay.
 */
export const zPayRules = z.object({
  overtimeAfterHours: z.int().gte(0).lte(24),
  overtimeFactor: z.number().gte(1).lte(10),
  doubleAfterHours: z.int().gte(0).lte(24),
  roundingIncrementMinutes: z.int().gte(1).lte(60),
  maxUnpaidMealMinutes: z.int().gte(0).lte(1440).nullable(),
  mealPenaltyStepsCents: z.array(z.int().gte(0).lte(100000000)).min(1).max(12),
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
  scaleRateCents: z.int().gte(1).lte(100000000),
});

/**
 * Paycheck
 *
 * The pay of the shoot with the same id. It holds its lines, so no conflict separates them.
 */
export const zPaycheck = z.object({
  id: z.uuid(),
  updatedAt: z.iso.datetime({ offset: true }),
  deletedAt: z.iso.datetime({ offset: true }).nullable(),
  workedMinutes: z.int().gte(0).lte(2880),
  payLines: z.array(zPayLine).max(80),
  grossCents: z.int().gte(0).lte(2000000000),
  takeHomeCents: z.int().gte(0).lte(2000000000),
  taxRatePct: z.number().gte(0).lte(100),
  expectedDate: z.iso.date(),
  isExpectedDateEdited: z.boolean(),
  dueDays: z.int().gte(0).lte(365),
});

/**
 * PaycheckPayment
 *
 * What arrived for the paycheck with the same id. A recalculation cannot overwrite it.
 */
export const zPaycheckPayment = z.object({
  id: z.uuid(),
  updatedAt: z.iso.datetime({ offset: true }),
  deletedAt: z.iso.datetime({ offset: true }).nullable(),
  receivedDate: z.iso.date().nullable(),
  receivedCents: z.int().gte(0).lte(100000000).nullable(),
  payStubGrossCents: z.int().gte(0).lte(100000000).nullable(),
  isShortfallDismissed: z.boolean(),
});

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
 * Production
 */
export const zProduction = z.object({
  id: z.uuid(),
  updatedAt: z.iso.datetime({ offset: true }),
  deletedAt: z.iso.datetime({ offset: true }).nullable(),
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
export const zRateUnit = z.enum(['daily', 'hourly']);

/**
 * ReferralSummary
 */
export const zReferralSummary = z.object({
  code: z.string(),
  joinedCount: z.int(),
  subscribedCount: z.int(),
  monthsEarned: z.int(),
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
});

/**
 * RateTableEntry
 */
export const zRateTableEntry = z.object({
  overtimeAfterHours: z.int().gte(0).lte(24),
  overtimeFactor: z.number().gte(1).lte(10),
  doubleAfterHours: z.int().gte(0).lte(24),
  roundingIncrementMinutes: z.int().gte(1).lte(60),
  maxUnpaidMealMinutes: z.int().gte(0).lte(1440).nullable(),
  mealPenaltyStepsCents: z.array(z.int().gte(0).lte(100000000)).min(1).max(12),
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
  contractType: zContractType,
  roleType: zRoleType,
});

/**
 * ScaleRate
 */
export const zScaleRate = z.object({
  roleType: zRoleType,
  effectiveDate: z.iso.date(),
  dayRateCents: z.int().gte(1).lte(100000000),
});

/**
 * Shoot
 */
export const zShoot = z.object({
  id: z.uuid(),
  updatedAt: z.iso.datetime({ offset: true }),
  deletedAt: z.iso.datetime({ offset: true }).nullable(),
  productionId: z.uuid(),
  roleType: zRoleType,
  contractType: zContractType,
  date: z.iso.date(),
  timeZone: z.string().regex(/^[A-Za-z0-9_+:\/-]{1,64}$/),
  callTime: z.string().regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/),
  wrapTime: z
    .string()
    .regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/)
    .nullable(),
  wrapsNextDay: z.boolean(),
  checkInAt: z.iso.datetime({ offset: true }).nullable(),
  mealBreaks: z.array(zMealBreak).max(8),
  locationLabel: z
    .string()
    .max(200)
    .regex(/^[^\x00]*$/),
  lat: z.number().gte(-90).lte(90).nullable(),
  lng: z.number().gte(-180).lte(180).nullable(),
  inZone: z.boolean().nullable(),
  milesOutside: z.number().gte(0).lte(12500).nullable(),
  rateCents: z.int().gte(1).lte(100000000),
  rateUnit: zRateUnit,
  isCanceled: z.boolean(),
  payRules: zPayRules,
  dayType: zDayType,
  isForcedCall: z.boolean(),
  fittingMinutes: z.int().gte(0).lte(1440),
  adjustments: z.array(zAdjustment).max(30),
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
 * Theme
 */
export const zTheme = z.enum(['system', 'light', 'dark']);

/**
 * Profile
 *
 * The editable part of a user. Only the server creates it, with the user's id.
 */
export const zProfile = z.object({
  id: z.uuid(),
  updatedAt: z.iso.datetime({ offset: true }),
  deletedAt: z.iso.datetime({ offset: true }).nullable(),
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
  customStudioZone: zCustomStudioZone.nullable(),
});

/**
 * TokenPair
 */
export const zTokenPair = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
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
 * RecordBatch
 */
export const zRecordBatch = z.object({
  profiles: z.array(zProfile).optional(),
  productions: z.array(zProduction).optional(),
  shoots: z.array(zShoot).optional(),
  paychecks: z.array(zPaycheck).optional(),
  paycheckPayments: z.array(zPaycheckPayment).optional(),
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
});
