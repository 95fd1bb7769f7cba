from flask import Response
from sqlalchemy import delete

from lineflock.accounts.authentication import get_current_session, get_current_user, issue_token
from lineflock.accounts.models import UserSession
from lineflock.accounts.schemas import (
    CodeRequest,
    SignInResponse,
    UsernameRequest,
    UserSchema,
    VerificationRequest,
)
from lineflock.accounts.services import get_or_create_user, set_username
from lineflock.accounts.sign_in_codes import issue_code, redeem_code
from lineflock.database import commit_transaction, db
from lineflock.deletion.services import delete_account
from lineflock.rate_limits import get_client_network
from lineflock.realtime.revalidation import revalidate_sockets
from lineflock.routing import create_blueprint, create_empty_response, create_public_blueprint

public_blueprint = create_public_blueprint("sign_in")
blueprint = create_blueprint("accounts")


@public_blueprint.post("/auth/request-code", responses={204: None})
def request_code(body: CodeRequest) -> Response:
    """Mail a sign-in code. The response is the same whether or not the account exists."""
    issue_code(body.email, get_client_network())
    commit_transaction()
    return create_empty_response()


@public_blueprint.post("/auth/verify", responses={200: SignInResponse})
def verify_code(body: VerificationRequest) -> SignInResponse:
    """Exchange a sign-in code for a token. The first sign-in creates the account."""
    redeem_code(body.email, body.code)
    user = get_or_create_user(body.email)
    token = issue_token(user)
    commit_transaction()
    return SignInResponse(token=token, user=UserSchema.model_validate(user))


@blueprint.post("/auth/sign-out", responses={204: None})
def revoke_token() -> Response:
    """Revoke the token and close its sockets."""
    session = get_current_session()
    db.session.execute(delete(UserSession).where(UserSession.id == session.id))
    revalidate_sockets(session.user_id)
    commit_transaction()
    return create_empty_response()


@blueprint.get("/me", responses={200: UserSchema})
def get_account() -> UserSchema:
    return UserSchema.model_validate(get_current_session().user)


@blueprint.delete("/me", responses={204: None})
def delete_own_account() -> Response:
    """Delete the account with its drawings, palettes and messages."""
    delete_account(get_current_session().user)
    commit_transaction()
    return create_empty_response()


@blueprint.put("/me/username", responses={200: UserSchema})
def put_username(body: UsernameRequest) -> UserSchema:
    user = get_current_user()
    set_username(user, body.username)
    commit_transaction()
    return UserSchema.model_validate(user)
