import type { FaceInput } from "../../FaceInput";

export type CityInput = FaceInput &
  Required<Pick<FaceInput, "city" | "astronomy">>;

function isCityInput(input: FaceInput): input is CityInput {
  return input.city !== undefined && input.astronomy !== undefined;
}

export function toCityInput(input: FaceInput): CityInput {
  if (!isCityInput(input)) {
    throw new Error(`FaceInput of designId "${input.designId}" has no city`);
  }
  return input;
}
