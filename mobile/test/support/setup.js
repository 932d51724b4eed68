import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";

jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));

// The real bottom sheet needs three functions that Reanimated's mock lacks.
jest.mock("react-native-reanimated/mock", () => {
  const { useState } = require("react");
  const mock = jest.requireActual("react-native-reanimated/mock");
  const createSharedValue = mock.useSharedValue;
  return {
    ...mock,
    useReducedMotion: () => false,
    makeMutable: createSharedValue,
    useSharedValue: (initialValue) => useState(() => createSharedValue(initialValue))[0],
  };
});
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
// The test renderer has no native views, and the sheet warns when its scroll view has no handle.
jest.spyOn(require("react-native"), "findNodeHandle", "get").mockReturnValue(() => 1);

// React captures a stack for each element, and Jest's limit of 100 frames makes that a tenth of a test's time.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 20_000 });

// Responses of the real backend arrive outside act(), as they do on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
