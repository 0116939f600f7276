async def test_apple_association_names_the_app(app, settings, anonymous_client):
    app.state.settings = settings.model_copy(update={"apple_team_id": "ABCDE12345"})

    response = await anonymous_client.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.com.luxkontor.app"], "components": [{"/": "/p/*"}, {"/": "/s/*"}]}
    ]


async def test_android_statement_names_the_signing_certificate(app, settings, anonymous_client):
    app.state.settings = settings.model_copy(update={"android_certificate_fingerprints": ["AA:BB"]})

    response = await anonymous_client.get("/.well-known/assetlinks.json")

    assert response.json()[0]["target"]["sha256_cert_fingerprints"] == ["AA:BB"]
