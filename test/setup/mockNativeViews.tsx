/** Replaces what native views measure and paint on a phone. The Chromium flows run the real ones. */
import "@shopify/flash-list/jestSetup";

import { setUpTests } from "react-native-reanimated";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("../../src/rendering/FaceThumbnail", () => ({
  FaceThumbnail: jest.requireActual("../fakes/FakeFace").FakeFace,
}));
jest.mock("../../src/rendering/LiveFace", () => ({
  LiveFace: jest.requireActual("../fakes/FakeFace").FakeFace,
}));

// The real sheet opens only after a native layout pass.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
  default: ({ children, footerComponent: Footer }) => (
    <>
      {children}
      {Footer && <Footer />}
    </>
  ),
  BottomSheetFooter: ({ children }) => children,
}));

setUpTests();
