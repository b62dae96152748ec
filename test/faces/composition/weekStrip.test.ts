import { classicFace } from "../../../src/faces/flip/classic";
import { createSceneFactory, listLayerTexts } from "../gauge/sceneQueries";

const createScene = createSceneFactory("flip-classic", classicFace);

test("the large widget lists the week of Thursday 15 July", () => {
  expect(
    listLayerTexts(createScene("10:09", { surface: "widget_l" }), "week"),
  ).toEqual(["MON12TUE13WED14THU15FRI16SAT17SUN18"]);
});

test("the small widget has no week strip", () => {
  expect(listLayerTexts(createScene("10:09"), "week")).toEqual([]);
});
