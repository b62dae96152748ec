import {
  favouriteDesignIdsAtom,
  hourFormatAtom,
  themePreferenceAtom,
  toggleFavouriteAtom,
} from "../../src/atoms/preferenceAtoms";
import { createFakePhone } from "../fakes/createFakePhone";
import { createLoadedStore } from "../fakes/createLoadedStore";

async function loadWithPreferences(json) {
  return createLoadedStore(
    await createFakePhone({ preferences: { preferences: json } }),
  );
}

test("malformed preferences give the defaults", async () => {
  expect(
    (await loadWithPreferences('{"theme":')).get(themePreferenceAtom),
  ).toBe("system");
});

test("one invalid preference does not reset the others", async () => {
  const store = await loadWithPreferences(
    '{"theme":"sepia","hourFormat":"hour12"}',
  );
  expect([store.get(themePreferenceAtom), store.get(hourFormatAtom)]).toEqual([
    "system",
    "hour12",
  ]);
});

test("concurrent updates all apply", async () => {
  const store = await loadWithPreferences("{}");
  await Promise.all(
    ["a", "b", "c", "a"].map((id) => store.set(toggleFavouriteAtom, id)),
  );
  expect(store.get(favouriteDesignIdsAtom)).toEqual(["b", "c"]);
});
