import { mergeSpecs } from "./specs";
import { listOptionGroups } from "./variantOptions";

function createVariant(articleNo, attributes = {}, isActive = true) {
  return { articleNo, isActive, specs: mergeSpecs({ wattage: { value: 14, unit: "W" } }, attributes) };
}

function listValuesByKey(variants, selected = variants[0]) {
  const groups = listOptionGroups(variants, selected);
  return Object.fromEntries(groups.map(({ key, options }) => [key, options.map((option) => option.spec?.value)]));
}

function findOption(variants, selected, key, value) {
  const group = listOptionGroups(variants, selected).find((item) => item.key === key);
  return group.options.find((option) => option.spec?.value === value);
}

test("only attributes that differ form a group, with ascending values", () => {
  const variants = [
    createVariant("A", { color: "white", beamAngle: 120 }),
    createVariant("B", { color: "white", beamAngle: 24 }),
  ];

  expect(listValuesByKey(variants)).toEqual({ beamAngle: [24, 120] });
});

test("a variant without an attribute has the product's value, or else an option without a value", () => {
  const variants = [createVariant("A"), createVariant("B", { wattage: 20, Sensor: "PIR" })];

  expect(listValuesByKey(variants)).toEqual({ wattage: [14, 20], Sensor: ["PIR", undefined] });
});

test("variants with equal attributes are chosen by article number", () => {
  expect(listValuesByKey([createVariant("A"), createVariant("B")])).toEqual({ articleNo: ["A", "B"] });
});

test("a discontinued variant is offered only while it is selected", () => {
  const variants = [createVariant("A", { beamAngle: 24 }), createVariant("B", { beamAngle: 36 }, false)];

  expect(listValuesByKey(variants)).toEqual({});
  expect(listValuesByKey(variants, variants[1])).toEqual({ beamAngle: [24, 36] });
});

test("a combination that does not exist leads to the closest variant and names what else changes", () => {
  const variants = [
    createVariant("A", { color: "white", beamAngle: 24, colorTemperature: 4000 }),
    createVariant("B", { color: "black", beamAngle: 36, colorTemperature: 3000 }),
    createVariant("C", { color: "black", beamAngle: 36, colorTemperature: 4000 }),
  ];

  expect(findOption(variants, variants[0], "color", "black")).toMatchObject({
    variant: { articleNo: "C" },
    changedKeys: ["beamAngle"],
  });
});

test("choosing the groups in order reaches a variant that differs from all others in two attributes", () => {
  const variants = ["111", "121", "112", "211", "222"].map((digits) =>
    createVariant(digits, { a: digits[0], b: digits[1], c: digits[2] }),
  );
  let selected = variants[0];

  for (const key of ["a", "b", "c"]) selected = findOption(variants, selected, key, "2").variant;

  expect(selected.articleNo).toBe("222");
});
