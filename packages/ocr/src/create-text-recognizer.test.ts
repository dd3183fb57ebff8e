import { expect, it, vi } from "vitest";
import { createTextRecognizer } from "./create-text-recognizer";

function createTestRecognizer() {
  const createSession = vi.fn(async () => ({ outputNames: [], run: async () => ({}) }));
  const recognizer = createTextRecognizer({
    loadRuntime: async () => ({ InferenceSession: { create: createSession } }),
    loadModelUris: async () => ({ detection: "detection.onnx", recognition: "recognition.onnx" }),
    dictionary: [],
  });
  return { recognizer, createSession };
}

it("loads no model before the first call", () => {
  expect(createTestRecognizer().createSession).not.toHaveBeenCalled();
});

it("loads each model once for concurrent calls", async () => {
  const { recognizer, createSession } = createTestRecognizer();
  await Promise.all([recognizer.loadModels(), recognizer.loadModels()]);
  expect(createSession.mock.calls.map(([uri]) => uri)).toEqual([
    "detection.onnx",
    "recognition.onnx",
  ]);
});

it("loads again after a failure", async () => {
  const { recognizer, createSession } = createTestRecognizer();
  createSession.mockRejectedValueOnce(new Error("Out of memory"));
  await expect(recognizer.loadModels()).rejects.toThrow("Out of memory");
  await expect(recognizer.loadModels()).resolves.toBeUndefined();
});
