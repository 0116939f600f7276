async def test_guest_gets_the_operators_links(app, settings, anonymous_client):
    app.state.settings = settings.model_copy(update={"imprint_url": "https://example.com/imprint"})

    response = await anonymous_client.get("/legal")

    assert response.json() == {"imprintUrl": "https://example.com/imprint", "privacyUrl": None, "termsUrl": None}
