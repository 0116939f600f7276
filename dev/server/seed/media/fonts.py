from dev.server.databases import REPOSITORY_DIRECTORY

FONT_DIRECTORY = REPOSITORY_DIRECTORY / "node_modules/@expo-google-fonts"
FONT_PATHS = {
    "Sans": FONT_DIRECTORY / "ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf",
    "SansSemiBold": FONT_DIRECTORY / "ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf",
    "Mono": FONT_DIRECTORY / "ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf",
}
