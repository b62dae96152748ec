import { CIRCULAR_LOCK_SIZE, PHONE_SIZE } from "../../scripts/lib/renderSample";
import { createScene } from "../../src/faces/createScene";
import { getSurfaceVariant } from "../../src/faces/getSurfaceVariant";
import { SURFACE_SIZES } from "../../src/models/Surface";

export const CIRCULAR_LOCK_SHAPE = {
  surface: "lock",
  size: CIRCULAR_LOCK_SIZE,
};

/** Returns each surface of `design` at its usual size, and the upright desk clock. */
export function listSurfaceShapes(design) {
  return [
    ...design.surfaces.map((surface) => ({
      surface,
      size: SURFACE_SIZES[surface],
    })),
    ...(design.surfaces.includes("desk")
      ? [{ surface: "desk", size: PHONE_SIZE }]
      : []),
  ];
}

export function composeScene(input, size = SURFACE_SIZES[input.surface]) {
  return createScene(input, size, getSurfaceVariant(input.surface));
}

function flattenTextNodes(nodes) {
  return nodes.flatMap((node) => {
    if (node.type === "group") {
      return flattenTextNodes(node.children);
    }
    return node.type === "text" ? [node] : [];
  });
}

export function listTextNodes(scene) {
  return scene.layers.flatMap((layer) => flattenTextNodes(layer.draw()));
}

/** Returns all of the scene's text in drawing order, separated by spaces. */
export function getSceneText(scene) {
  return listTextNodes(scene)
    .map(({ text }) => text)
    .join(" ");
}
