"""The documents with which iOS and Android verify that this host's links may open the app."""

from fastapi import APIRouter

from luxkontor.dependencies import AppSettings

# The product page and the shared project page.
APP_LINK_PATTERNS = ("/p/*", "/s/*")

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(settings: AppSettings) -> dict[str, object]:
    app_ids = [f"{settings.apple_team_id}.{settings.app_bundle_id}"] if settings.apple_team_id else []
    components = [{"/": pattern} for pattern in APP_LINK_PATTERNS]
    return {"applinks": {"details": [{"appIDs": app_ids, "components": components}]}}


@router.get("/assetlinks.json")
async def list_android_statements(settings: AppSettings) -> list[dict[str, object]]:
    target = {
        "namespace": "android_app",
        "package_name": settings.app_bundle_id,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
