from typing import Annotated

from pydantic import Field

from lineflock.schemas import ApiModel, SafeText


class RedeemReceiptRequest(ApiModel):
    receipt: Annotated[SafeText, Field(min_length=1, max_length=50_000)]
