from tests.access_control.operations import SUCCESS, Route, expect_for_everyone

OPERATIONS = [
    Route("GET /health", expect_for_everyone(SUCCESS), prefix=""),
    Route("GET /ready", expect_for_everyone(SUCCESS), prefix=""),
]
