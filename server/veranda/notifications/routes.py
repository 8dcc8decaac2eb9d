from apiflask import APIBlueprint, EmptySchema

from veranda.auth.guard import get_current_identity, get_current_user_id
from veranda.notifications import badge, content, devices, push_queue, schemas, settings

blueprint = APIBlueprint("notifications", __name__)


@blueprint.put("/push-device")
@blueprint.input(schemas.RegisterPushDeviceRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def register_push_device(body: schemas.RegisterPushDeviceRequest) -> str:
    devices.register_device(get_current_identity(), body.token)
    return ""


@blueprint.get("/push-device/queue")
@blueprint.output(schemas.PushQueue)
def list_pushes() -> schemas.PushQueue:
    return push_queue.list_pushes(get_current_identity().auth_session_id)


@blueprint.delete("/push-device/queue/<id:subject_id>/<id:push_id>")
@blueprint.output(EmptySchema, status_code=204)
def acknowledge_push(subject_id: str, push_id: str) -> str:
    push_queue.acknowledge_push(get_current_identity().auth_session_id, subject_id, push_id)
    return ""


@blueprint.get("/notifications/<id:subject_id>")
@blueprint.output(schemas.NotificationDetails)
def get_notification(subject_id: str) -> schemas.NotificationDetails:
    return content.get_notification(get_current_user_id(), subject_id)


@blueprint.get("/app-badge")
@blueprint.output(schemas.AppBadge)
def get_app_badge() -> schemas.AppBadge:
    return badge.get_app_badge(get_current_user_id())


@blueprint.get("/notification-settings")
@blueprint.output(schemas.NotificationSettingList)
def list_notification_settings() -> schemas.NotificationSettingList:
    return settings.list_settings(get_current_user_id())


@blueprint.put("/notification-settings/<id:target_id>")
@blueprint.input(schemas.UpdateNotificationSettingRequest, arg_name="body")
@blueprint.output(schemas.NotificationSettingSchema)
def update_notification_setting(
    target_id: str, body: schemas.UpdateNotificationSettingRequest
) -> schemas.NotificationSettingSchema:
    return settings.update_setting(get_current_user_id(), target_id, body)
