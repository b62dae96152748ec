import { describeCatalogue } from "./describeCatalogue";

describeCatalogue(["flip", "nixie", "analog"]);
