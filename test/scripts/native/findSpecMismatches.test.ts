import {
  findKotlinMismatches,
  findObjectiveCMismatches,
} from "../../../scripts/native/findSpecMismatches";

describe("findKotlinMismatches", () => {
  const spec =
    "abstract class DimSpec { public abstract boolean dim(double level); }";
  const module =
    "class Dim : DimSpec(context) { override fun dim(\n level: Double,\n): Boolean = true }";
  const reactPackage = "DimSpec.NAME to ::Dim";

  test("accepts a registered module with the same signatures", () => {
    expect(findKotlinMismatches(spec, [module, reactPackage])).toEqual([]);
  });

  test.each([
    [
      "a wrong parameter type",
      [module.replace("Double", "Float"), reactPackage],
      "dim(level: Double): Boolean",
    ],
    ["a missing class", [reactPackage], "No Kotlin class extends DimSpec"],
    ["a missing registration", [module], "registers DimSpec.NAME"],
  ])("reports %s", (_, sources, expected) => {
    expect(findKotlinMismatches(spec, sources)).toEqual([
      expect.stringContaining(expected),
    ]);
  });
});

describe("findObjectiveCMismatches", () => {
  const header =
    "@protocol DimSpec <RCTTurboModule>\n- (void)dim:(double)level\n  fast:(BOOL)fast;\n@end";
  const module =
    "@interface Dim : NSObject <DimSpec>\n@end\n- (void)dim:(double)level fast:(BOOL)fast\n{}";

  test("accepts a class with the same signatures", () => {
    expect(findObjectiveCMismatches(header, [module])).toEqual([]);
  });

  test.each([
    [
      "a wrong selector",
      [module.replace("fast:", "quick:")],
      "fast:(BOOL)fast",
    ],
    ["a missing class", [], "conforms to DimSpec"],
  ])("reports %s", (_, sources, expected) => {
    expect(findObjectiveCMismatches(header, sources)).toEqual([
      expect.stringContaining(expected),
    ]);
  });
});
