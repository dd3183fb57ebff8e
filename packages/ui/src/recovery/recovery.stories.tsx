import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { CorruptDataDialog, SaveFailureDialog } from "./recovery-dialogs";
import {
  NewerFormatView,
  ReadFailureView,
  RenderErrorView,
  UnknownRouteView,
} from "./recovery-views";

export default { parameters: { isFullScreen: true } } satisfies Meta;

export const ReadFailure: StoryObj = { render: () => <ReadFailureView onRetry={fn()} /> };
export const RenderError: StoryObj = { render: () => <RenderErrorView onRetry={fn()} /> };
export const NewerFormat: StoryObj = { render: () => <NewerFormatView /> };
export const UnknownRoute: StoryObj = { render: () => <UnknownRouteView onOpenScan={fn()} /> };
export const SaveFailure: StoryObj = {
  render: () => <SaveFailureDialog onRetry={fn()} onCancel={fn()} />,
};
export const CorruptData: StoryObj = { render: () => <CorruptDataDialog onClose={fn()} /> };
