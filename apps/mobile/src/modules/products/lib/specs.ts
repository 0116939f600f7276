import type { Schemas } from "@luxkontor/api-client";

export type Spec = Schemas["SpecValue"];
export type Specs = Record<string, Spec>;

/** The known spec keys in display order, each with the unit of an attribute that overrides no product spec. */
const DEFAULT_UNITS = new Map(
  Object.entries({
    wattage: "W",
    luminousFlux: "lm",
    efficacy: "lm/W",
    colorTemperature: "K",
    beamAngle: "°",
    cri: null,
    ugr: null,
    ipRating: null,
    ikRating: null,
    protectionClass: null,
    voltage: "V",
    dimming: null,
    lifetime: "h",
    socket: null,
    color: null,
    material: null,
    diameter: "mm",
    length: "mm",
    width: "mm",
    height: "mm",
    cutout: "mm",
    weight: "kg",
    ambientTemperature: "°C",
  }),
);
const SPEC_ORDER = [...DEFAULT_UNITS.keys()];
const ATTRIBUTE_ORDER = ["color", "colorTemperature", "beamAngle", ...SPEC_ORDER];

/** Unknown keys follow the known ones, alphabetically. */
function sortKeys(keys: string[], knownKeys: string[]): string[] {
  return [...new Set([...knownKeys.filter((key) => keys.includes(key)), ...[...keys].sort()])];
}

export function sortSpecKeys(keys: string[]): string[] {
  return sortKeys(keys, SPEC_ORDER);
}

export function sortAttributeKeys(keys: string[]): string[] {
  return sortKeys(keys, ATTRIBUTE_ORDER);
}

export function getDefaultUnit(key: string): string | null {
  return DEFAULT_UNITS.get(key) ?? null;
}

/** Returns the specs of a variant: those of its product, overridden by its attributes. */
export function mergeSpecs(productSpecs: Specs, attributes: Record<string, Spec["value"]>): Specs {
  const overrides = Object.entries(attributes).map(
    ([key, value]) => [key, { value, unit: productSpecs[key]?.unit ?? getDefaultUnit(key) }] as const,
  );
  return { ...productSpecs, ...Object.fromEntries(overrides) };
}
