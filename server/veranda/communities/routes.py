from apiflask import APIBlueprint, EmptySchema

from veranda.auth.guard import get_current_user_id
from veranda.communities import member_list, membership, service
from veranda.communities.schemas import (
    CommunityList,
    CommunityNameRequest,
    CommunitySchema,
    CommunitySummary,
    MemberList,
    MemberListQuery,
    MemberPage,
    NicknameRequest,
    TransferOwnershipRequest,
)
from veranda.pictures.schemas import PictureUpload
from veranda.storage.uploads import accept_upload
from veranda.users.schemas import UserIdsQuery

blueprint = APIBlueprint("communities", __name__)


@blueprint.get("/communities")
@blueprint.output(CommunityList)
def list_communities() -> CommunityList:
    return CommunityList(items=service.list_communities(get_current_user_id()))


@blueprint.post("/communities")
@blueprint.input(CommunityNameRequest, arg_name="body")
@blueprint.output(CommunitySchema, status_code=201)
def create_community(body: CommunityNameRequest) -> CommunitySchema:
    return service.create_community(get_current_user_id(), body.name)


@blueprint.get("/communities/<id:community_id>")
@blueprint.output(CommunitySchema)
def get_community(community_id: str) -> CommunitySchema:
    return service.get_community(get_current_user_id(), community_id)


@blueprint.patch("/communities/<id:community_id>")
@blueprint.input(CommunityNameRequest, arg_name="body")
@blueprint.output(CommunitySummary)
def rename_community(community_id: str, body: CommunityNameRequest) -> CommunitySummary:
    return service.rename_community(get_current_user_id(), community_id, body.name)


@blueprint.delete("/communities/<id:community_id>")
@blueprint.input(CommunityNameRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def delete_community(community_id: str, body: CommunityNameRequest) -> str:
    service.delete_community(get_current_user_id(), community_id, body.name)
    return ""


@blueprint.put("/communities/<id:community_id>/icon")
@accept_upload
@blueprint.input(PictureUpload, location="files", arg_name="upload")
@blueprint.output(CommunitySummary)
def set_community_icon(community_id: str, upload: PictureUpload) -> CommunitySummary:
    return service.set_community_icon(get_current_user_id(), community_id, upload)


@blueprint.delete("/communities/<id:community_id>/icon")
@blueprint.output(CommunitySummary)
def remove_community_icon(community_id: str) -> CommunitySummary:
    return service.set_community_icon(get_current_user_id(), community_id, None)


@blueprint.put("/communities/<id:community_id>/owner")
@blueprint.input(TransferOwnershipRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def transfer_ownership(community_id: str, body: TransferOwnershipRequest) -> str:
    service.transfer_ownership(get_current_user_id(), community_id, body.user_id)
    return ""


@blueprint.get("/communities/<id:community_id>/members")
@blueprint.input(MemberListQuery, location="query", arg_name="query")
@blueprint.output(MemberPage)
def list_members(community_id: str, query: MemberListQuery) -> MemberPage:
    return member_list.list_members(get_current_user_id(), community_id, query)


@blueprint.get("/communities/<id:community_id>/members/by-ids")
@blueprint.input(UserIdsQuery, location="query", arg_name="query")
@blueprint.output(MemberList)
def list_members_by_ids(community_id: str, query: UserIdsQuery) -> MemberList:
    user_ids = query.ids.split(",")
    members = member_list.list_members_by_ids(get_current_user_id(), community_id, user_ids)
    return MemberList(items=members)


@blueprint.put("/communities/<id:community_id>/members/me/nickname")
@blueprint.input(NicknameRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def set_nickname(community_id: str, body: NicknameRequest) -> str:
    membership.set_nickname(get_current_user_id(), community_id, body.nickname)
    return ""


@blueprint.delete("/communities/<id:community_id>/members/me")
@blueprint.output(EmptySchema, status_code=204)
def leave_community(community_id: str) -> str:
    membership.leave_community(get_current_user_id(), community_id)
    return ""
