"""Seed the rate tables."""

from datetime import date

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

Row = dict[str, object]

CONTRACT_TYPES = ("standard", "sag_aftra", "sag_aftra_new_york")

STANDARD_PERFORMER_RULES = {
    "overtime_after_hours": 8,
    "overtime_factor": 1.5,
    "double_after_hours": 12,
    "rounding_increment_minutes": 1,
    "max_unpaid_meal_minutes": None,
    "meal_penalty_steps_cents": [2500, 3500, 5000],
    "night_premium_pct": 10,
    "late_night_premium_pct": 10,
    "night_premium_includes_overtime": False,
    "golden_time_after_hours": None,
    "overtime_cap_scale_multiple": None,
    "forced_call_cap_cents": None,
    "fitting_hourly": True,
    "fitting_minimum_minutes": 60,
    "fitting_increment_minutes": 1,
    "mileage_cents_per_mile": 30,
}
STANDARD_BACKGROUND_RULES = {
    **STANDARD_PERFORMER_RULES,
    "meal_penalty_steps_cents": [750, 1000, 1250],
}
UNION_OVERRIDES = {
    "double_after_hours": 10,
    "rounding_increment_minutes": 6,
    "max_unpaid_meal_minutes": 60,
    "night_premium_pct": 0,
    "late_night_premium_pct": 0,
    "night_premium_includes_overtime": True,
}
UNION_PERFORMER_RULES = {
    **STANDARD_PERFORMER_RULES,
    **UNION_OVERRIDES,
    "overtime_cap_scale_multiple": 2,
    "forced_call_cap_cents": 90_000,
    "fitting_increment_minutes": 15,
}
UNION_BACKGROUND_RULES = {
    **STANDARD_BACKGROUND_RULES,
    **UNION_OVERRIDES,
    "golden_time_after_hours": 16,
    "fitting_minimum_minutes": 120,
    "fitting_increment_minutes": 30,
}
PERFORMER_RULES_BY_CONTRACT = {
    "standard": STANDARD_PERFORMER_RULES,
    "sag_aftra": UNION_PERFORMER_RULES,
    "sag_aftra_new_york": UNION_PERFORMER_RULES,
}
BACKGROUND_RULES_BY_CONTRACT = {
    "standard": STANDARD_BACKGROUND_RULES,
    "sag_aftra": UNION_BACKGROUND_RULES,
    "sag_aftra_new_york": {
        **UNION_BACKGROUND_RULES,
        "night_premium_pct": 10,
        "late_night_premium_pct": 20,
    },
}
RULES_BY_ROLE = {
    "principal": PERFORMER_RULES_BY_CONTRACT,
    "stunt": PERFORMER_RULES_BY_CONTRACT,
    "background": BACKGROUND_RULES_BY_CONTRACT,
    "stand_in": BACKGROUND_RULES_BY_CONTRACT,
}

SCALE_DATES = (date(2023, 11, 9), date(2024, 7, 1), date(2025, 7, 1), date(2026, 7, 1))
PERFORMER_SCALE_CENTS = (115_800, 120_400, 124_600, 128_300)
SCALE_CENTS_BY_ROLE = {
    "principal": PERFORMER_SCALE_CENTS,
    "stunt": PERFORMER_SCALE_CENTS,
    "background": (20_800, 21_600, 22_400, 23_100),
    "stand_in": (24_300, 25_300, 26_200, 27_000),
}

BASE_RATE_PRESET_CENTS = {"wet": 1400, "smoke": 1400, "hair_or_body_makeup": 1900, "stunt": None}
FLAT_PRESET_CENTS = {
    "first_wardrobe_change": 900,
    "further_wardrobe_change": 625,
    "formal_wear": 1800,
    "police_uniform": 3600,
    "car": 3750,
    "pet": 2300,
}

ZONE_CENTERS = {
    "los_angeles": {"lat": 34.0758, "lng": -118.3766},
    "new_york": {"lat": 40.7681, "lng": -73.9819},
    "san_francisco": {"lat": 37.7845, "lng": -122.4077},
}
ZONE_RADIUS_MILES = 30
UNION_NEW_YORK_RADIUS_MILES = 8


def build_rate_table() -> list[Row]:
    return [
        {"contract_type": contract_type, "role_type": role_type, **rules}
        for role_type, rules_by_contract in RULES_BY_ROLE.items()
        for contract_type, rules in rules_by_contract.items()
    ]


def build_scale_rates() -> list[Row]:
    return [
        {"role_type": role_type, "effective_date": effective_date, "day_rate_cents": cents}
        for role_type, scale_cents in SCALE_CENTS_BY_ROLE.items()
        for effective_date, cents in zip(SCALE_DATES, scale_cents, strict=True)
    ]


def build_adjustment_presets() -> list[Row]:
    cents_by_preset_id = BASE_RATE_PRESET_CENTS | FLAT_PRESET_CENTS
    return [
        {
            "id": preset_id,
            "sort_index": index,
            "amount_cents": cents,
            "is_base_rate_adjustment": preset_id in BASE_RATE_PRESET_CENTS,
        }
        for index, (preset_id, cents) in enumerate(cents_by_preset_id.items())
    ]


def get_radius_miles(zone_id: str, contract_type: str) -> int:
    if zone_id == "new_york" and contract_type != "standard":
        return UNION_NEW_YORK_RADIUS_MILES
    return ZONE_RADIUS_MILES


def build_studio_zones() -> list[Row]:
    return [
        {
            "id": zone_id,
            "contract_type": contract_type,
            "radius_miles": get_radius_miles(zone_id, contract_type),
            **center,
        }
        for zone_id, center in ZONE_CENTERS.items()
        for contract_type in CONTRACT_TYPES
    ]


def insert_rows(table_name: str, rows: list[Row]) -> None:
    op.bulk_insert(sa.Table(table_name, sa.MetaData(), autoload_with=op.get_bind()), rows)


def upgrade() -> None:
    insert_rows("rate_table", build_rate_table())
    insert_rows("scale_rates", build_scale_rates())
    insert_rows("adjustment_presets", build_adjustment_presets())
    insert_rows("studio_zones", build_studio_zones())


def downgrade() -> None:
    op.execute("TRUNCATE rate_table, scale_rates, adjustment_presets, studio_zones")
