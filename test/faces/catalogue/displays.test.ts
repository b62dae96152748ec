import { describeCatalogue } from "./describeCatalogue";

describeCatalogue(["digital", "gauge", "calendar", "goal"]);
