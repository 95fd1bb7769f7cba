def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=arguments)


def run_account_command(member, *arguments):
    result = run_command(member.app, *arguments, member.email)
    assert result.exit_code == 0, result.output


def grant_pro(member):
    run_account_command(member, "billing", "grant-pro")


def revoke_pro(member):
    run_account_command(member, "billing", "revoke-pro")


def suspend_member(member):
    run_account_command(member, "moderation", "suspend")
