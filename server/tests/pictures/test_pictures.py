from io import BytesIO

from PIL import Image

from veranda.pictures.service import PICTURE_SIZE_PIXELS, save_picture


def test_saved_picture_is_served_as_a_square(app, api_client):
    with app.app_context():
        token = save_picture(Image.new("RGB", (900, 500)))

    with api_client.get(f"/pictures/{token}") as response:
        image = Image.open(BytesIO(response.data))

    assert image.size == (PICTURE_SIZE_PIXELS, PICTURE_SIZE_PIXELS)


def test_unknown_picture_returns_404(api_client):
    assert api_client.get(f"/pictures/{'A' * 26}").status_code == 404
