"""The pay arithmetic of record format 1, frozen for revision 0011. The app has the live engine.

A `shoot` is a row of the shoots table. An interval is a pair of elapsed minutes from call.
"""

import math
from datetime import UTC, datetime, time, timedelta, tzinfo
from fractions import Fraction
from typing import Any
from zoneinfo import ZoneInfo, available_timezones

import sqlalchemy as sa

Row = sa.Row[Any]
Interval = tuple[int, int]

MINUTES_PER_HOUR = 60
MINUTES_PER_DAY = 1440
BASE_DAY_HOURS = 8
BASE_DAY_MINUTES = BASE_DAY_HOURS * MINUTES_PER_HOUR
UNBOUNDED_MINUTE = 100 * MINUTES_PER_DAY
MEAL_DEADLINE_MINUTES = 360
MEAL_PENALTY_STEP_MINUTES = 30
DOUBLE_TIME_FACTOR = 2
ROUND_TRIP_FACTOR = 2
PERCENT = 100
DAY_FACTORS = {"regular": 1, "sixth_day": 1.5, "seventh_day": 2, "holiday": 2}
# Hours from the midnight before the night starts.
NIGHT_HOURS_BY_RULE = {"night_premium_pct": (20, 25), "late_night_premium_pct": (25, 30)}
NIGHT_HOUR_OFFSETS = (-24, 0, 24)
TIME_ZONE_NAMES = available_timezones()


def multiply_cents(cents: int, *multipliers: float, divisor: int = 1) -> int:
    """Multiply exactly, and round half away from zero."""
    product = math.prod(Fraction(str(multiplier)) for multiplier in multipliers)
    magnitude = math.floor(abs(cents) * product / divisor + Fraction(1, 2))
    return -magnitude if cents < 0 else magnitude


def round_up_minutes(minutes: int, increment: int) -> int:
    return math.ceil(minutes / increment) * increment


def count_overlap_minutes(*intervals: Interval) -> int:
    return max(0, min(end for _, end in intervals) - max(start for start, _ in intervals))


def invert_intervals(intervals: list[Interval], end_minute: int) -> list[Interval]:
    starts = [0, *(end for _, end in intervals)]
    return list(zip(starts, [*(start for start, _ in intervals), end_minute], strict=True))


def parse_minute_of_day(clock_time: str) -> int:
    return int(clock_time[:2]) * MINUTES_PER_HOUR + int(clock_time[3:])


def count_clock_minutes(start_time: str, end_time: str) -> int:
    return (parse_minute_of_day(end_time) - parse_minute_of_day(start_time)) % MINUTES_PER_DAY


def get_time_zone(shoot: Row) -> tzinfo:
    return ZoneInfo(shoot.time_zone) if shoot.time_zone in TIME_ZONE_NAMES else UTC


def get_instant(shoot: Row, clock_minute: int) -> datetime:
    """Return when the wall clock first shows `clock_minute` minutes past the date's midnight."""
    midnight = datetime.combine(shoot.date, time(), get_time_zone(shoot))
    return (midnight + timedelta(minutes=clock_minute)).astimezone(UTC)


def get_elapsed_minute(shoot: Row, clock_minute: int) -> int:
    call_instant = get_instant(shoot, parse_minute_of_day(shoot.call_time))
    return (get_instant(shoot, clock_minute) - call_instant) // timedelta(minutes=1)


def get_wrap_clock_minute(shoot: Row) -> int:
    return parse_minute_of_day(shoot.wrap_time) + (MINUTES_PER_DAY if shoot.wraps_next_day else 0)


def get_meal_clock_minute(shoot: Row, meal: dict[str, Any]) -> int:
    return parse_minute_of_day(shoot.call_time) + count_clock_minutes(
        shoot.call_time, meal["start"]
    )


def list_meals(shoot: Row, wrap_minute: int) -> list[tuple[Interval, bool]]:
    """Return each meal's interval and whether it is paid, in chronological order."""
    meals = []
    for meal in shoot.meal_breaks:
        clock_minute = get_meal_clock_minute(shoot, meal)
        duration = count_clock_minutes(meal["start"], meal["end"] or shoot.wrap_time)
        start = get_elapsed_minute(shoot, clock_minute)
        end = min(get_elapsed_minute(shoot, clock_minute + duration), wrap_minute)
        if end > start:
            meals.append(((start, end), meal["is_paid"]))
    return sorted(meals)


def get_day_rate_cents(shoot: Row) -> int:
    return shoot.rate_cents * (BASE_DAY_HOURS if shoot.rate_unit == "hourly" else 1)


def get_adjusted_rate_cents(shoot: Row) -> int:
    cents = sum(
        item["amount_cents"] for item in shoot.adjustments if item["is_base_rate_adjustment"]
    )
    return max(0, get_day_rate_cents(shoot) + cents)


def get_overtime_rate_cents(shoot: Row) -> int:
    cap_multiple = shoot.pay_rules["overtime_cap_scale_multiple"]
    if cap_multiple is None:
        return get_adjusted_rate_cents(shoot)
    cap_cents = multiply_cents(shoot.pay_rules["scale_rate_cents"], cap_multiple)
    return min(get_adjusted_rate_cents(shoot), cap_cents)


def build_tiers(shoot: Row) -> dict[str, tuple[float, Interval]]:
    """Return the factor and the range of accumulated worked minutes, by pay line id."""
    rules, day_factor = shoot.pay_rules, DAY_FACTORS[shoot.day_type]
    is_capped = get_overtime_rate_cents(shoot) < get_adjusted_rate_cents(shoot)
    overtime_minute = rules["overtime_after_hours"] * MINUTES_PER_HOUR
    double_minute = (
        UNBOUNDED_MINUTE if is_capped else rules["double_after_hours"] * MINUTES_PER_HOUR
    )
    return {
        "base": (day_factor, (0, overtime_minute)),
        "overtime": (max(rules["overtime_factor"], day_factor), (overtime_minute, double_minute)),
        "double_time": (DOUBLE_TIME_FACTOR, (double_minute, UNBOUNDED_MINUTE)),
    }


def calculate_meal_penalty_cents(shoot: Row, work_intervals: list[Interval]) -> int:
    steps_cents = shoot.pay_rules["meal_penalty_steps_cents"] or [0]
    return sum(
        steps_cents[min(index, len(steps_cents) - 1)]
        for start, end in work_intervals
        for index in range(
            math.ceil((end - start - MEAL_DEADLINE_MINUTES) / MEAL_PENALTY_STEP_MINUTES)
        )
    )


def calculate_night_premium_cents(shoot: Row, payable_intervals: list[Interval]) -> int:
    rules = shoot.pay_rules
    windows = [
        (
            rules[name],
            tuple(get_elapsed_minute(shoot, (hour + offset) * MINUTES_PER_HOUR) for hour in hours),
        )
        for name, hours in NIGHT_HOURS_BY_RULE.items()
        for offset in NIGHT_HOUR_OFFSETS
    ]
    weighted_minutes, worked_minutes = 0.0, 0
    for start, end in payable_intervals:
        unpaid_minutes = start - worked_minutes
        worked_minutes += end - start
        for factor, (tier_start, tier_end) in build_tiers(shoot).values():
            tier = (tier_start + unpaid_minutes, tier_end + unpaid_minutes)
            weight = factor if rules["night_premium_includes_overtime"] else 1
            for pct, window in windows:
                weighted_minutes += count_overlap_minutes((start, end), tier, window) * pct * weight
    divisor = BASE_DAY_MINUTES * PERCENT
    return multiply_cents(get_adjusted_rate_cents(shoot), weighted_minutes, divisor=divisor)


def calculate_time_lines(shoot: Row) -> dict[str, int]:
    rules = shoot.pay_rules
    wrap_minute = get_elapsed_minute(shoot, get_wrap_clock_minute(shoot))
    meals = list_meals(shoot, wrap_minute)
    max_unpaid_minutes, golden_hours = (
        rules["max_unpaid_meal_minutes"],
        rules["golden_time_after_hours"],
    )
    golden_minute = UNBOUNDED_MINUTE if golden_hours is None else golden_hours * MINUTES_PER_HOUR
    unpaid_intervals = [
        (start, end if max_unpaid_minutes is None else min(end, start + max_unpaid_minutes))
        for (start, end), is_paid in meals
        if not is_paid
    ]
    payable_intervals = [
        (start, min(end, golden_minute))
        for start, end in invert_intervals(unpaid_intervals, wrap_minute)
        if start < min(end, golden_minute)
    ]
    payable_minutes = round_up_minutes(
        sum(end - start for start, end in payable_intervals), rules["rounding_increment_minutes"]
    )
    golden_hour_count = math.ceil(max(0, wrap_minute - golden_minute) / MINUTES_PER_HOUR)
    work_intervals = invert_intervals([interval for interval, _ in meals], wrap_minute)
    lines = {
        "golden_time": golden_hour_count * get_adjusted_rate_cents(shoot),
        "meal_penalty": calculate_meal_penalty_cents(shoot, work_intervals),
        "night_premium": calculate_night_premium_cents(shoot, payable_intervals),
    }

    def price_tier(rate_cents: int, factor: float, tier: Interval) -> int:
        minutes = count_overlap_minutes(tier, (0, payable_minutes))
        return multiply_cents(rate_cents, minutes, factor, divisor=BASE_DAY_MINUTES)

    for line_id in ("overtime", "double_time"):
        lines[line_id] = price_tier(get_overtime_rate_cents(shoot), *build_tiers(shoot)[line_id])
    if shoot.rate_unit == "hourly":
        day_factor = DAY_FACTORS[shoot.day_type]
        lines["base"] = price_tier(get_day_rate_cents(shoot), day_factor, (0, BASE_DAY_MINUTES))
    return lines


def count_fitting_minutes(shoot: Row) -> int:
    rules = shoot.pay_rules
    if shoot.fitting_minutes == 0:
        return 0
    if not rules["fitting_hourly"]:
        return rules["fitting_minimum_minutes"]
    minutes = max(shoot.fitting_minutes, rules["fitting_minimum_minutes"])
    return round_up_minutes(minutes, rules["fitting_increment_minutes"])


def calculate_lines(shoot: Row) -> dict[str, int]:
    """Return the cents by override key. A shoot without a wrap time pays its guarantee."""
    rules, day_factor = shoot.pay_rules, DAY_FACTORS[shoot.day_type]
    day_rate_cents = get_day_rate_cents(shoot)
    miles = (shoot.miles_outside or 0) if shoot.in_zone is False else 0
    forced_call_cents = min(get_adjusted_rate_cents(shoot), rules["forced_call_cap_cents"] or 0)
    lines = {
        "base": multiply_cents(day_rate_cents, day_factor),
        "fitting": multiply_cents(
            day_rate_cents, count_fitting_minutes(shoot), divisor=BASE_DAY_MINUTES
        ),
        "mileage": multiply_cents(rules["mileage_cents_per_mile"], miles, ROUND_TRIP_FACTOR),
        "forced_call": forced_call_cents if shoot.is_forced_call else 0,
    }
    for item in shoot.adjustments:
        factor = day_factor if item["is_base_rate_adjustment"] else 1
        lines[f"adjustment_{item['id']}"] = multiply_cents(item["amount_cents"], factor)
    return lines if shoot.wrap_time is None else lines | calculate_time_lines(shoot)
