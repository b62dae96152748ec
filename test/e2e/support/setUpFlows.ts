import { launchBrowser } from "../../../dev/automation/launchBrowser";
import { openPreview } from "../../../dev/automation/openPreview";

/** Shares one browser within a test file and returns `openApp(options)`. An uncaught page error fails the test. */
export function setUpFlows() {
  let browser;
  const pageErrors = [];

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors.splice(0)).toEqual([]);
  });
  afterAll(() => browser.close());

  return async function openApp(options) {
    const page = await openPreview(browser, options);
    page
      .context()
      .on("weberror", (error) => pageErrors.push(error.error().message));
    return page;
  };
}
