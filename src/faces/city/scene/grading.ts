/** Recolours daylight art for the hour and the season. */
import type { Season } from "../../../core/astronomy/season";
import { formatColour, parseColour, WHITE } from "../../primitives/colours";
import type {
  Colour,
  GroupNode,
  NodeStyle,
  Paint,
  SceneNode,
  Shadow,
} from "../../scene";

/** There are only three, because each is a large image in a widget's timeline. */
export type Lighting = "day" | "golden" | "night";

type LightRole = "floodlit" | "emissive" | "daylit";
type ColourMap = (colour: Colour) => Colour;
type Channels = [red: number, green: number, blue: number];

interface LitGroup extends GroupNode {
  lightRole?: LightRole;
}

/** Black becomes `shadow` and white becomes `highlight`. */
interface Grade {
  shadow: Channels;
  highlight: Channels;
  saturation: number;
}

const DAY_GRADES: Record<Season, Grade> = {
  spring: { shadow: [6, 10, 16], highlight: [255, 255, 253], saturation: 1 },
  summer: { shadow: [4, 4, 12], highlight: [255, 253, 242], saturation: 1.1 },
  autumn: { shadow: [16, 6, 8], highlight: [255, 243, 220], saturation: 1 },
  winter: {
    shadow: [10, 18, 38],
    highlight: [243, 249, 255],
    saturation: 0.93,
  },
};
const GOLDEN_GRADE: Grade = {
  shadow: [26, 10, 46],
  highlight: [240, 184, 158],
  saturation: 0.8,
};
const NIGHT_GRADE: Grade = {
  shadow: [5, 8, 26],
  highlight: [88, 104, 158],
  saturation: 0.55,
};
const FLOODLIT_GRADE: Grade = {
  shadow: [18, 10, 34],
  highlight: [262, 232, 186],
  saturation: 0.85,
};

export function getLighting(sunAltitudeDegrees: number): Lighting {
  if (sunAltitudeDegrees > 8) {
    return "day";
  }
  return sunAltitudeDegrees > -3 ? "golden" : "night";
}

/** Marks a landmark that is floodlit from dusk. */
export function markFloodlit(children: SceneNode[]): LitGroup {
  return { type: "group", children, lightRole: "floodlit" };
}

/** Marks lamps and lit windows. They appear from dusk, in their own colours. */
export function markEmissive(children: SceneNode[]): LitGroup {
  return { type: "group", children, lightRole: "emissive" };
}

/** Marks art that needs sunlight, such as a rainbow. It is omitted at night. */
export function markDaylit(children: SceneNode[]): LitGroup {
  return { type: "group", children, lightRole: "daylit" };
}

function createColourMap({ shadow, highlight, saturation }: Grade): ColourMap {
  const gradedColours = new Map<Colour, Colour>();
  function gradeColour(colour: Colour): Colour {
    const channels = parseColour(colour);
    const luminance =
      0.3 * channels[0] + 0.59 * channels[1] + 0.11 * channels[2];
    const graded = channels.map(
      (channel, index) =>
        shadow[index] +
        ((highlight[index] - shadow[index]) *
          (luminance + (channel - luminance) * saturation)) /
          255,
    );
    const result = formatColour(graded) + colour.slice(7);
    gradedColours.set(colour, result);
    return result;
  }
  return (colour) => gradedColours.get(colour) ?? gradeColour(colour);
}

function mapPaint(paint: Paint, mapColour: ColourMap): Paint {
  return typeof paint === "string"
    ? mapColour(paint)
    : {
        ...paint,
        stops: paint.stops.map((stop) => [stop[0], mapColour(stop[1])]),
      };
}

function mapShadows(shadows: Shadow[], mapColour: ColourMap): Shadow[] {
  return shadows.map((shadow) => ({
    ...shadow,
    colour: mapColour(shadow.colour),
  }));
}

function mapStyle<Node extends NodeStyle>(
  node: Node,
  mapColour: ColourMap,
): Node {
  const { fill, stroke, shadows } = node;
  // Overwriting only the properties that exist keeps the copy as small as the original.
  const copy = { ...node };
  if (fill) {
    copy.fill = mapPaint(fill, mapColour);
  }
  if (stroke) {
    copy.stroke = { ...stroke, paint: mapPaint(stroke.paint, mapColour) };
  }
  if (shadows) {
    copy.shadows = mapShadows(shadows, mapColour);
  }
  return copy;
}

/** `mapGroup` gives the children of each group that has a light role. */
function mapColours(
  nodes: SceneNode[],
  mapColour: ColourMap,
  mapGroup: (role: LightRole, children: SceneNode[]) => SceneNode[],
): SceneNode[] {
  return nodes.flatMap((node): SceneNode | SceneNode[] => {
    if (node.type === "group") {
      const { lightRole, children } = node as LitGroup;
      return lightRole
        ? mapGroup(lightRole, children)
        : { ...node, children: mapColours(children, mapColour, mapGroup) };
    }
    return mapStyle(node, mapColour);
  });
}

export function gradeNodes(
  nodes: SceneNode[],
  lighting: Lighting,
  season: Season,
): SceneNode[] {
  const mapAmbient = createColourMap(
    { day: DAY_GRADES[season], golden: GOLDEN_GRADE, night: NIGHT_GRADE }[
      lighting
    ],
  );
  const mapFloodlit =
    lighting === "day" ? mapAmbient : createColourMap(FLOODLIT_GRADE);
  function mapGroup(role: LightRole, children: SceneNode[]): SceneNode[] {
    if (role === "daylit") {
      return lighting === "night"
        ? []
        : mapColours(children, mapAmbient, mapGroup);
    }
    if (role === "floodlit") {
      return mapColours(children, mapFloodlit, mapGroup);
    }
    return lighting === "day" ? [] : children;
  }
  return mapColours(nodes, mapAmbient, mapGroup);
}

/** Paints everything white and leaves out the lamps. */
export function toSilhouette(nodes: SceneNode[]): SceneNode[] {
  return mapColours(
    nodes,
    (colour) => WHITE + colour.slice(7),
    (role, children) => (role === "emissive" ? [] : toSilhouette(children)),
  );
}
