from tests.access_control.operations import SUCCESS, Route, expect_for_everyone

OPERATIONS = [
    Route("GET /.well-known", expect_for_everyone(SUCCESS), prefix=""),
]
