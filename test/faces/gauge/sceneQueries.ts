/** Builds a clock's scene for a time of day, and reads values back from its layers. */
import { createSampleSnapshot } from "../../../scripts/lib/sampleSnapshot";
import { createFaceInput } from "../../../src/faces/createFaceInput";
import type { Face } from "../../../src/faces/defineFace";
import { getSurfaceVariant } from "../../../src/faces/getSurfaceVariant";
import type { Layer, Scene, SceneNode } from "../../../src/faces/scene";
import type { Surface } from "../../../src/models/Surface";
import { SURFACE_SIZES } from "../../../src/models/Surface";

export interface SceneOptions {
  surface?: Surface;
  size?: { width: number; height: number };
  hour24?: boolean;
  showSeconds?: boolean;
}

/** Returns a function that composes `face` at `isoTime`, which is "HH:MM". */
export function createSceneFactory(designId: string, face: Face) {
  return (
    isoTime: string,
    {
      surface = "widget_s",
      size = SURFACE_SIZES[surface],
      hour24 = false,
      showSeconds = false,
    }: SceneOptions = {},
  ): Scene => {
    const nowMs = Date.parse(`2027-07-15T${isoTime}:00Z`);
    const snapshot = createSampleSnapshot(designId, {
      nowMs,
      timeZone: "UTC",
      hour24,
      showSeconds,
      state: "typical",
    });
    return face(
      createFaceInput(snapshot, surface, nowMs, "UTC"),
      size,
      getSurfaceVariant(surface),
    );
  };
}

/** Returns the layers whose key is `name`, alone or followed by values. Shadows are left out. */
export function listLayers({ layers }: Scene, name: string): Layer[] {
  return layers.filter(({ key }) =>
    new RegExp(`^${name}(@|-(?!shadow))`).test(key),
  );
}

export function getLayer(scene: Scene, name: string): Layer {
  const [layer] = listLayers(scene, name);
  if (!layer) {
    throw new Error(`The scene has no layer named "${name}"`);
  }
  return layer;
}

function listNodeTexts(nodes: SceneNode[]): string[] {
  return nodes.flatMap((node) => {
    if (node.type === "group") {
      return listNodeTexts(node.children);
    }
    return node.type === "text" ? [node.text] : [];
  });
}

/** Returns the text that each layer named `name` draws. */
export function listLayerTexts(scene: Scene, name: string): string[] {
  return listLayers(scene, name).map((layer) =>
    listNodeTexts(layer.draw()).join(""),
  );
}
