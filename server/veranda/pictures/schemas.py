from apiflask.fields import UploadFile

from veranda.core.schemas import RequestSchema


class PictureUpload(RequestSchema):
    file: UploadFile
