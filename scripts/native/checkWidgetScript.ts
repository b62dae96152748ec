import { createTimeline } from "../../src/faces/createTimeline";
import { DESIGNS } from "../../src/models/Design";
import { withWidgetScript } from "../lib/javaScriptCore";
import {
  createSampleRequest,
  listWidgetSurfaces,
} from "../lib/measureTimeline";

const NUMBER_PATTERN = /-?\d+(?:\.\d+)?(?:e[-+]\d+)?/g;
/** The engines' trigonometry differs in the last bit, which can tip a coordinate's second decimal. */
const TOLERANCE = 0.011;

function areTimelinesEqual(actualJson: string, expectedJson: string): boolean {
  const parseNumbers = (json: string) =>
    json.match(NUMBER_PATTERN)?.map(Number) ?? [];
  const expectedNumbers = parseNumbers(expectedJson);
  return (
    actualJson.replace(NUMBER_PATTERN, "0") ===
      expectedJson.replace(NUMBER_PATTERN, "0") &&
    parseNumbers(actualJson).every(
      (value, index) => Math.abs(value - expectedNumbers[index]) <= TOLERANCE,
    )
  );
}

/** Returns each design and surface whose timeline in JavaScriptCore differs from Node's. */
export function checkWidgetScript(): Promise<string[]> {
  return withWidgetScript((runWidgetScript) =>
    DESIGNS.flatMap((design) =>
      listWidgetSurfaces(design).flatMap((surface) => {
        const { snapshot, request } = createSampleRequest(design, surface);
        const expectedJson = JSON.stringify(createTimeline(snapshot, request));
        const { timelineJson } = runWidgetScript(snapshot, request);
        return areTimelinesEqual(timelineJson, expectedJson)
          ? []
          : [
              `${design.id} on ${surface}: the timeline in jsc differs from Node's`,
            ];
      }),
    ),
  );
}
