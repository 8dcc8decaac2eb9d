from apiflask import APIBlueprint, EmptySchema

from veranda.auth.guard import get_current_user_id
from veranda.channels import categories, service
from veranda.channels.schemas import (
    ChannelOverrideRequest,
    ChannelSchema,
    CreateChannelRequest,
    RenameCategoryRequest,
    ReorderChannelsRequest,
    UpdateChannelRequest,
)
from veranda.roles.permissions import Override

blueprint = APIBlueprint("channels", __name__)


@blueprint.post("/communities/<id:community_id>/channels")
@blueprint.input(CreateChannelRequest, arg_name="body")
@blueprint.output(ChannelSchema, status_code=201)
def create_channel(community_id: str, body: CreateChannelRequest) -> ChannelSchema:
    return service.create_channel(get_current_user_id(), community_id, body)


@blueprint.put("/communities/<id:community_id>/channel-order")
@blueprint.input(ReorderChannelsRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def reorder_channels(community_id: str, body: ReorderChannelsRequest) -> str:
    service.reorder_channels(get_current_user_id(), community_id, body.channels)
    return ""


@blueprint.patch("/communities/<id:community_id>/categories")
@blueprint.input(RenameCategoryRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def rename_category(community_id: str, body: RenameCategoryRequest) -> str:
    """If another category already has the new name, the two are merged."""
    categories.rename_category(get_current_user_id(), community_id, body.name, body.new_name)
    return ""


@blueprint.patch("/communities/<id:community_id>/channels/<id:channel_id>")
@blueprint.input(UpdateChannelRequest, arg_name="body")
@blueprint.output(ChannelSchema)
def update_channel(community_id: str, channel_id: str, body: UpdateChannelRequest) -> ChannelSchema:
    return service.update_channel(get_current_user_id(), community_id, channel_id, body)


@blueprint.delete("/communities/<id:community_id>/channels/<id:channel_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_channel(community_id: str, channel_id: str) -> str:
    service.delete_channel(get_current_user_id(), community_id, channel_id)
    return ""


@blueprint.put("/communities/<id:community_id>/channels/<id:channel_id>/overrides/<id:role_id>")
@blueprint.input(ChannelOverrideRequest, arg_name="body")
@blueprint.output(ChannelSchema)
def set_channel_override(
    community_id: str, channel_id: str, role_id: str, body: ChannelOverrideRequest
) -> ChannelSchema:
    return service.set_channel_override(
        get_current_user_id(), community_id, channel_id, role_id, Override(body.allow, body.deny)
    )
