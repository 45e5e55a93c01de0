from fastapi import APIRouter, Depends
from sqlmodel import select

from callwrap.context import Context
from callwrap.rates.models import (
    AdjustmentPresetRow,
    HealthPlanThresholdRow,
    LateFeeRuleRow,
    MileageRateRow,
    RateTableRow,
    ScaleRateRow,
    StudioZoneRow,
)
from callwrap.rates.schemas import Rates
from callwrap.routes.dependencies import get_verified_principal

router = APIRouter(tags=["rates"])


@router.get("/rates", dependencies=[Depends(get_verified_principal)])
def get_rates(context: Context) -> Rates:
    with context.database.begin() as db:
        return Rates(
            rate_table=db.exec(select(RateTableRow).order_by("contract_type", "role_type")).all(),
            scale_rates=db.exec(select(ScaleRateRow).order_by("effective_date", "role_type")).all(),
            adjustment_presets=db.exec(select(AdjustmentPresetRow).order_by("sort_index")).all(),
            studio_zones=db.exec(select(StudioZoneRow).order_by("id", "contract_type")).all(),
            late_fee_rules=db.exec(
                select(LateFeeRuleRow).order_by("contract_type", "role_type")
            ).all(),
            mileage_rates=db.exec(select(MileageRateRow).order_by("year", "start_month")).all(),
            health_plan_thresholds=db.exec(select(HealthPlanThresholdRow).order_by("year")).all(),
        )
