from apiflask import APIBlueprint, EmptySchema

from veranda.auth.guard import get_current_user_id
from veranda.reports import creation, queue, resolution, snapshots
from veranda.reports.schemas import (
    CreateReportRequest,
    ReportActionRequest,
    ReportListQuery,
    ReportPage,
    ReportThumbnailList,
)

blueprint = APIBlueprint("reports", __name__)


@blueprint.post("/reports")
@blueprint.input(CreateReportRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def create_report(body: CreateReportRequest) -> str:
    creation.create_report(get_current_user_id(), body)
    return ""


@blueprint.get("/reports")
@blueprint.input(ReportListQuery, location="query", arg_name="query")
@blueprint.output(ReportPage)
def list_reports(query: ReportListQuery) -> ReportPage:
    return queue.list_reports(get_current_user_id(), query)


@blueprint.post("/reports/<id:report_id>/actions")
@blueprint.input(ReportActionRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def apply_report_actions(report_id: str, body: ReportActionRequest) -> str:
    resolution.apply_report_actions(get_current_user_id(), report_id, body)
    return ""


@blueprint.post("/reports/<id:report_id>/dismiss")
@blueprint.output(EmptySchema, status_code=204)
def dismiss_report(report_id: str) -> str:
    resolution.dismiss_report(get_current_user_id(), report_id)
    return ""


@blueprint.get("/reports/<id:report_id>/thumbnails")
@blueprint.output(ReportThumbnailList)
def list_report_thumbnails(report_id: str) -> ReportThumbnailList:
    return ReportThumbnailList(
        items=snapshots.list_thumbnail_uris(get_current_user_id(), report_id)
    )
