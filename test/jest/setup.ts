import { jest } from "@jest/globals";
import type { Component } from "react";
import { Dimensions, type LayoutChangeEvent, View, type ViewProps } from "react-native";

const PHONE_SIZE = { width: 390, height: 844 };

// expo-router's testing library installs Reanimated's mock, on which the bottom sheet throws.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

// Metro bundles the source too. The worklets of the CommonJS build capture all of react-native.
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/src"));

// The test renderer has no node handles, and the sheet warns when its scroll view lacks one.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

// FlashList's own jestSetup refers to an export that version 2.0 does not have.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  // Tall enough that a list renders its first 80 rows without scrolling.
  const listLayout = { x: 0, y: 0, width: 390, height: 4480 };
  return {
    ...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 56 }),
  };
});

// The preset's default is a 750×1334 window with a font scale of 2.
const displayMetrics = { ...PHONE_SIZE, scale: 3, fontScale: 1 };
Dimensions.set({ window: displayMetrics, screen: displayMetrics });

// There is no layout engine under jest. Every mocked View reports the size of the screen on mount.
View.prototype.componentDidMount = function reportLayout(this: Component<ViewProps>): void {
  const event = { nativeEvent: { layout: { x: 0, y: 0, ...PHONE_SIZE } } };
  this.props.onLayout?.(event as LayoutChangeEvent);
};
