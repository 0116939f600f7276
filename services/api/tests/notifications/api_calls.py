async def register_token(client, token="token-1", *, installation_id="phone", platform="ios"):
    body = {"installationId": installation_id, "platform": platform, "token": token}
    (await client.put("/me/push-token", json=body)).raise_for_status()


async def save_settings(client, **switches):
    body = {"enabled": True, "orderStatus": True, "priceUpdate": True, "news": False} | switches
    (await client.put("/me/notification-settings", json=body)).raise_for_status()


async def read_feed(client, **parameters):
    return (await client.get("/notifications", params=parameters)).raise_for_status().json()


async def read_feed_values(client, field_name, **parameters):
    return [item[field_name] for item in (await read_feed(client, **parameters))["items"]]


async def mark_read(client, *notification_ids):
    return await client.post("/notifications/read", json={"ids": [str(item) for item in notification_ids]})
