import type { FaceInput } from "../../FaceInput";

export type CityInput = FaceInput &
  Required<Pick<FaceInput, "city" | "astronomy">>;

export function toCityInput(input: FaceInput): CityInput {
  const { city, astronomy } = input;
  if (!city || !astronomy) {
    throw new Error(`FaceInput of designId "${input.designId}" has no city`);
  }
  return { ...input, city, astronomy };
}
