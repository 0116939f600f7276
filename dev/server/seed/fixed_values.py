"""The articles that tests and the /dev page rely on. dev/testing/seedValues.ts has them for the app's tests."""

from decimal import Decimal

DOWNLIGHT = "DL-150-830-WH"
PANEL = "PN-625-840-WH"
HIGH_BAY = "HB-150-850-BK"
BOLLARD = "BL-080-830-AN"
PENDANT = "LN-150-840-AL"
DISCONTINUED_DOWNLIGHT = "DL-140-830-WH"
EPREL_BULB = "LB-060-827-WH"
PUNCTUATED_TUBE = "T8 13.5/840"
UNKNOWN_EAN = "2099999999998"

# Each is the default variant of its product, and has no customer price other than those in CUSTOMER_PRICES.
FIXED_ARTICLE_NOS = (DOWNLIGHT, PANEL, HIGH_BAY, BOLLARD, PENDANT, DISCONTINUED_DOWNLIGHT, EPREL_BULB, PUNCTUATED_TUBE)

ARTICLE_NO_OVERRIDES = {"LT-120-840-WH": PUNCTUATED_TUBE}
AVAILABLE_QUANTITIES = {
    DOWNLIGHT: 148,
    PANEL: 1240,
    HIGH_BAY: 4,
    BOLLARD: 0,
    PENDANT: 86,
    EPREL_BULB: 2400,
    PUNCTUATED_TUBE: 750,
}
# Price list, article number, net price, and the days from today until validUntil.
CUSTOMER_PRICES = [
    ("INSTALLER", DOWNLIGHT, Decimal("80.00"), None),
    ("INSTALLER", HIGH_BAY, Decimal("189.00"), 90),
    ("INSTALLER", PENDANT, Decimal("229.00"), -10),
    ("PLANNER", DOWNLIGHT, Decimal("88.00"), None),
]
