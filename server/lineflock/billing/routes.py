from lineflock.accounts.authentication import get_current_user
from lineflock.accounts.schemas import UserSchema
from lineflock.billing import services
from lineflock.billing.schemas import RedeemReceiptRequest
from lineflock.database import commit_transaction
from lineflock.routing import create_blueprint

blueprint = create_blueprint("billing")


@blueprint.post("/me/subscription", responses={200: UserSchema})
def redeem_receipt(body: RedeemReceiptRequest) -> UserSchema:
    """Verify a store receipt and extend Pro to its expiry time."""
    user = get_current_user()
    services.redeem_receipt(user, body.receipt)
    commit_transaction()
    return UserSchema.model_validate(user)
