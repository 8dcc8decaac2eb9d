def test_well_known_describes_the_server(app):
    assert app.test_client().get("/.well-known").json == {
        "software": "veranda",
        "name": "Riverside",
        "version": app.version,
        "minimumAppVersion": "0.1.0",
        "authMode": "password",
        "hostedLoginName": "",
        "registrationMode": "open",
        "isMailEnabled": True,
    }
