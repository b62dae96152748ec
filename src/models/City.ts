import cities from "../data/cities.json";

export type Hemisphere = "N" | "S";

export interface City {
  id: string;
  name: string;
  lat: number;
  lon: number;
  tz: string;
  hemisphere: Hemisphere;
}

export const CITIES = cities as City[];

export function getCity(cityId: string): City {
  const city = CITIES.find(({ id }) => id === cityId);
  if (!city) {
    throw new Error(`Unknown cityId "${cityId}"`);
  }
  return city;
}
