from collections.abc import Callable
from typing import ParamSpec, TypeVar

from gevent.monkey import is_module_patched
from gevent.threadpool import ThreadPoolExecutor

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")

# Also bounds how many images are decoded in memory at once.
executor = ThreadPoolExecutor(max_workers=4)


def run_in_thread(
    function: Callable[Parameters, ResultT], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> ResultT:
    """Run CPU-bound `function` in a native thread, so that it does not stall the event loop."""
    if not is_module_patched("socket"):
        # A `flask` command has no event loop.
        return function(*args, **kwargs)

    def call_function() -> ResultT | Exception:
        try:
            return function(*args, **kwargs)
        except Exception as error:
            # gevent prints a traceback for anything raised here, even an ordinary refusal.
            return error

    result = executor.submit(call_function).result()
    if isinstance(result, Exception):
        raise result
    return result
