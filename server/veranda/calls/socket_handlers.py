from veranda.auth.guard import get_current_identity, get_current_user_id
from veranda.calls import publishing, schemas, service, subscribing
from veranda.realtime.dispatch import handle_event


@handle_event("call.start", schemas.StartCallRequest, schemas.JoinedCall)
def start_call(payload: schemas.StartCallRequest) -> schemas.JoinedCall:
    return service.start_call(get_current_identity(), payload.scope_id, payload.kind)


@handle_event("call.accept", schemas.CallRequest, schemas.JoinedCall)
def accept_call(payload: schemas.CallRequest) -> schemas.JoinedCall:
    return service.accept_call(get_current_identity(), payload.call_id)


@handle_event("call.decline", schemas.CallRequest)
def decline_call(payload: schemas.CallRequest) -> None:
    service.decline_call(get_current_user_id(), payload.call_id)


@handle_event("call.leave", schemas.CallParticipantRequest)
def leave_call(payload: schemas.CallParticipantRequest) -> None:
    service.leave_call(get_current_identity(), payload.participant_id)


@handle_event("call.heartbeat", schemas.CallParticipantRequest, schemas.JoinedCall)
def renew_participant(payload: schemas.CallParticipantRequest) -> schemas.JoinedCall:
    return service.renew_participant(get_current_identity(), payload.participant_id)


@handle_event("call.publish", schemas.PublishMediaRequest, schemas.PublisherAnswer)
def publish_media(payload: schemas.PublishMediaRequest) -> schemas.PublisherAnswer:
    return publishing.publish_media(get_current_identity(), payload)


@handle_event("call.update", schemas.UpdateMediaRequest, schemas.CallSchema)
def update_media(payload: schemas.UpdateMediaRequest) -> schemas.CallSchema:
    return publishing.update_media(get_current_identity(), payload)


@handle_event("call.subscribe", schemas.SubscribeMediaRequest, schemas.SubscriptionResult)
def subscribe_media(payload: schemas.SubscribeMediaRequest) -> schemas.SubscriptionResult:
    return subscribing.subscribe_media(get_current_identity(), payload)


@handle_event("call.answer", schemas.AnswerSubscriptionRequest)
def answer_subscription(payload: schemas.AnswerSubscriptionRequest) -> None:
    subscribing.answer_subscription(get_current_identity(), payload)


@handle_event("call.quality", schemas.SelectVideoQualityRequest)
def select_video_quality(payload: schemas.SelectVideoQualityRequest) -> None:
    subscribing.select_video_quality(get_current_identity(), payload)
