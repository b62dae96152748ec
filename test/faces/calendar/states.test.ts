import { FACE_TEXT } from "../../../src/faces/faceText";
import { DESIGNS } from "../../../src/models/Design";
import { createInput } from "../../support/faceInputs";
import {
  CIRCULAR_LOCK_SHAPE,
  composeScene,
  getSceneText,
  listSurfaceShapes,
} from "../../support/sceneText";

const NOW = "2027-03-17T08:41:00Z";
const EVENTS = [
  {
    title: "Dentist",
    start: "2027-03-17T14:30:00Z",
    end: "2027-03-17T15:00:00Z",
    allDay: false,
  },
  {
    title: "東京で夕食",
    start: "2027-03-17T19:00:00Z",
    end: "2027-03-17T21:00:00Z",
    allDay: false,
  },
  {
    title: "Flower market",
    start: "2027-03-18",
    end: "2027-03-19",
    allDay: true,
  },
];

describe.each(DESIGNS.filter(({ collection }) => collection === "calendar"))(
  "$id",
  (design) => {
    const shapes = listSurfaceShapes(design);

    function getText({ surface, size }, options) {
      return getSceneText(
        composeScene(
          createInput(design.id, NOW, { surface, ...options }),
          size,
        ),
      );
    }

    test("shows the next event and its time on every surface", () => {
      for (const shape of shapes) {
        const text = getText(shape, { events: EVENTS });
        expect(text).toContain("Dentist");
        expect(text).toContain("14:30");
        expect(text).not.toContain(FACE_TEXT.noEvents);
      }
    });

    test("says that there are no events on every surface", () => {
      for (const shape of shapes) {
        expect(getText(shape, { events: [] })).toContain(FACE_TEXT.noEvents);
      }
    });

    test("shows the date with the note on every surface when the calendar is off", () => {
      for (const shape of shapes) {
        const text = getText(shape, { events: null });
        expect(text).toContain(FACE_TEXT.calendarOff);
        expect(text).toMatch(/\bmar(ch)?\b/i);
        // Perpetual draws one digit on each cube, over a highlight of the same digit.
        expect(text).toMatch(/\b1 ?7\b|\b1 1 7 7\b/);
      }
    });

    test("keeps titles off the lock screen when showEvents is false", () => {
      const text = getText(
        { surface: "lock" },
        { events: EVENTS, assignment: { showEvents: false } },
      );
      expect(text).not.toContain("Dentist");
      expect(text).toContain(FACE_TEXT.calendarOff);
    });

    test("shows the day on the circular lock-screen widget", () => {
      expect(getText(CIRCULAR_LOCK_SHAPE, { events: EVENTS })).toMatch(/1 ?7/);
    });

    test("shows the time on the desk clock only", () => {
      for (const shape of shapes) {
        expect(getText(shape, { events: EVENTS }).includes("08:41")).toBe(
          shape.surface === "desk",
        );
      }
    });

    if (design.surfaces.includes("widget_l")) {
      test.each(["widget_m", "widget_l", "widget_xl"])(
        "lists three events on %s",
        (surface) => {
          const text = getText({ surface }, { events: EVENTS });
          EVENTS.forEach(({ title }) => expect(text).toContain(title));
        },
      );
    }
  },
);
