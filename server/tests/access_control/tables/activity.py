from tests.access_control.operations import SIGNED_IN, Route

OPERATIONS = [Route("GET /activity", SIGNED_IN)]
