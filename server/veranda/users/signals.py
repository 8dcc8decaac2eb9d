from blinker import Signal

user_access_changed = Signal(
    "Sent with a user id after a change to whom the user may reach: a block, a privacy setting, "
    "an ended friendship, a removal from a group or an ended auth session."
)
