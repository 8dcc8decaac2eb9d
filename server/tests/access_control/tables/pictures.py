from tests.access_control.operations import SUCCESS, Route, expect_for_everyone

OPERATIONS = [
    Route("GET /pictures/{picture_token}", expect_for_everyone(SUCCESS)),
]
