/** One plant for each month, drawn in a box of 100 by 140 with its foot near (50, 138). */
import type { SceneNode } from "../../scene";
import {
  drawCrocus,
  drawDaffodil,
  drawDogRose,
  drawLilyOfTheValley,
  drawSnowdrop,
  drawTulip,
} from "./earlyPlants";
import {
  drawFern,
  drawHolly,
  drawOak,
  drawPoppy,
  drawSunflower,
  drawWheat,
} from "./latePlants";

export interface Plant {
  latinName: string;
  draw: () => SceneNode[];
}

export const PLANT_SIZE = { width: 100, height: 140 };

const PLANTS: Plant[] = [
  { latinName: "Galanthus nivalis", draw: drawSnowdrop },
  { latinName: "Crocus vernus", draw: drawCrocus },
  { latinName: "Narcissus", draw: drawDaffodil },
  { latinName: "Tulipa", draw: drawTulip },
  { latinName: "Convallaria majalis", draw: drawLilyOfTheValley },
  { latinName: "Rosa canina", draw: drawDogRose },
  { latinName: "Papaver rhoeas", draw: drawPoppy },
  { latinName: "Helianthus annuus", draw: drawSunflower },
  { latinName: "Triticum aestivum", draw: drawWheat },
  { latinName: "Quercus robur", draw: drawOak },
  { latinName: "Polypodium vulgare", draw: drawFern },
  { latinName: "Ilex aquifolium", draw: drawHolly },
];

/** `month` runs from 1 to 12. */
export function getPlant(month: number): Plant {
  return PLANTS[month - 1];
}
