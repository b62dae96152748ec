import { loadSkia } from "../browser/loadSkia";

await loadSkia();
const { mountDevicePage } = await import("./mountDevicePage");
await mountDevicePage(document.querySelector("#root")!);
