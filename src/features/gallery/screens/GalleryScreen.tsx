import { Screen } from "../../../components/Screen";

export function GalleryScreen() {
  return <Screen isTab />;
}
