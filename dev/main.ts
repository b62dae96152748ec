import { loadSkia } from "./browser/loadSkia";

await loadSkia();
const { mountApp } = await import("./browser/mountApp");
await mountApp(document.querySelector("#root")!);
