import pytest

STANDARD_RULES = {
    "overtimeAfterHours": 8,
    "overtimeFactor": 1.5,
    "doubleAfterHours": 12,
    "roundingIncrementMinutes": 1,
    "maxUnpaidMealMinutes": None,
    "mealPenaltyStepsCents": [2500, 3500, 5000],
    "nightPremiumPct": 10,
    "lateNightPremiumPct": 10,
    "nightPremiumIncludesOvertime": False,
    "goldenTimeAfterHours": None,
    "overtimeCapScaleMultiple": None,
    "forcedCallCapCents": None,
    "fittingHourly": True,
    "fittingMinimumMinutes": 60,
    "fittingIncrementMinutes": 1,
    "mileageCentsPerMile": 30,
    "guaranteeIncludesOvertime": False,
    "mealPremiumHours": 0,
    "changeOutExemptMinutes": 0,
    "travelOvertimeFactor": None,
    "weeklyOvertimeCapCents": None,
    "threeDayOvertimeCapCents": None,
    "periodForcedCallCapCents": None,
    "weekendFactor": 1,
}
BACKGROUND_OVERRIDES = {"mealPenaltyStepsCents": [750, 1000, 1250]}
UNION_OVERRIDES = {
    "doubleAfterHours": 10,
    "roundingIncrementMinutes": 6,
    "maxUnpaidMealMinutes": 60,
    "nightPremiumPct": 0,
    "lateNightPremiumPct": 0,
    "nightPremiumIncludesOvertime": True,
}
UNION_PERFORMER_OVERRIDES = {
    **UNION_OVERRIDES,
    "overtimeCapScaleMultiple": 2,
    "forcedCallCapCents": 90_000,
    "fittingIncrementMinutes": 15,
    "changeOutExemptMinutes": 15,
    "travelOvertimeFactor": 1.5,
    "weeklyOvertimeCapCents": 550_000,
    "threeDayOvertimeCapCents": 300_000,
    "periodForcedCallCapCents": 95_000,
}
UNION_BACKGROUND_OVERRIDES = {
    **UNION_OVERRIDES,
    **BACKGROUND_OVERRIDES,
    "goldenTimeAfterHours": 16,
    "fittingMinimumMinutes": 120,
    "fittingIncrementMinutes": 30,
}
NEW_YORK_NIGHT_OVERRIDES = {"nightPremiumPct": 10, "lateNightPremiumPct": 20}
PERFORMER_ROLES = ["principal", "stunt"]
BACKGROUND_ROLES = ["background", "stand_in"]


@pytest.fixture
def rates(client, user):
    return client.get("/rates", headers=user.auth_headers).json()


@pytest.mark.parametrize(
    ("contract_type", "role_types", "overrides"),
    [
        ("standard", PERFORMER_ROLES, {}),
        ("standard", BACKGROUND_ROLES, BACKGROUND_OVERRIDES),
        ("sag_aftra", PERFORMER_ROLES, UNION_PERFORMER_OVERRIDES),
        ("sag_aftra", BACKGROUND_ROLES, UNION_BACKGROUND_OVERRIDES),
        ("sag_aftra_new_york", PERFORMER_ROLES, UNION_PERFORMER_OVERRIDES),
        (
            "sag_aftra_new_york",
            BACKGROUND_ROLES,
            UNION_BACKGROUND_OVERRIDES | NEW_YORK_NIGHT_OVERRIDES,
        ),
    ],
)
def test_rate_table_holds_rules_of_contract_and_role(rates, contract_type, role_types, overrides):
    expected_rules = STANDARD_RULES | overrides | {"contractType": contract_type}

    for role_type in role_types:
        assert expected_rules | {"roleType": role_type} in rates["rateTable"]


@pytest.mark.parametrize(
    ("role_type", "expected_cents"),
    [
        ("principal", [115_800, 120_400, 124_600, 128_300, 132_100]),
        ("stunt", [115_800, 120_400, 124_600, 128_300, 132_100]),
        ("background", [20_800, 21_600, 22_400, 23_100, 23_800]),
        ("stand_in", [24_300, 25_300, 26_200, 27_000, 27_800]),
    ],
)
def test_scale_rates_are_listed_by_effective_date(rates, role_type, expected_cents):
    scale_rates = [
        rate
        for rate in rates["scaleRates"]
        if (rate["contractType"], rate["roleType"]) == ("sag_aftra", role_type)
    ]

    assert [rate["dayRateCents"] for rate in scale_rates] == expected_cents
    assert [rate["effectiveDate"] for rate in scale_rates] == [
        "2023-11-09",
        "2024-07-01",
        "2025-07-01",
        "2026-07-01",
        "2027-07-01",
    ]


def test_adjustment_presets_list_base_rate_adjustments_first(rates):
    presets = rates["adjustmentPresets"]

    assert [preset["isBaseRateAdjustment"] for preset in presets] == [True] * 4 + [False] * 6


def test_only_stunt_adjustment_has_no_amount(rates):
    presets = rates["adjustmentPresets"]

    assert [preset["id"] for preset in presets if preset["amountCents"] is None] == ["stunt"]


def test_new_york_zone_is_8_miles_under_union_contracts(rates):
    zones = [zone for zone in rates["studioZones"] if zone["id"] == "new_york"]

    assert {zone["contractType"]: zone["radiusMiles"] for zone in zones} == {
        "standard": 30,
        "non_union": 30,
        "non_union_california": 30,
        "sag_aftra": 8,
        "sag_aftra_new_york": 8,
        "sag_aftra_low_budget": 8,
        "sag_aftra_commercial": 8,
    }
