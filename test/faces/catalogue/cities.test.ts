import { describeCatalogue } from "./describeCatalogue";

describeCatalogue(["city"]);
