from datetime import datetime
from typing import Final, Literal

from pydantic import Field

from app.schemas import ApiModel

APP_ID: Final = "app.errand.mobile"
PRODUCT_ID: Final = "errand_pro_monthly"

Store = Literal["apple", "google"]


class Receipt(ApiModel):
    store: Store
    product_id: str = Field(max_length=200, examples=[PRODUCT_ID])
    token: str = Field(
        max_length=16_384,
        pattern=r"^[A-Za-z0-9_-][!-~]*$",
        repr=False,
        description="The StoreKit 2 signed transaction, or the Play purchase token.",
    )


class Entitlement(ApiModel):
    pro: bool
    product_id: str
    expires_at: datetime | None = Field(description="Null while the first payment is pending.")
