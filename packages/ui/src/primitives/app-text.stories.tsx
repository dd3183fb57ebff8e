import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { AppText } from "./app-text";

const meta = { component: AppText, args: { children: "Any price, in your money" } } satisfies Meta<
  typeof AppText
>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Body: Story = {};
export const Title: Story = { args: { variant: "title" } };
export const Caption: Story = { args: { variant: "caption", color: "textSecondary" } };
export const ThaiMarks: Story = { args: { variant: "title", children: "ผู้ใหญ่ซื้อน้ำผึ้งที่ญี่ปุ่น" } };
