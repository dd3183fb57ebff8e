import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { LANGUAGE_CODES } from "@berapa/core/settings/language";
import { z } from "zod";

export const USAGE =
  "Usage: npm run screenshots -- OUTPUT_DIRECTORY [--filter REGEX] [--theme light|dark] " +
  "[--viewport 390x844] [--language en|id|th|tr] [--text-scale 1.3] [--pixel-ratio 2] [--workers N]";

const viewportSchema = z
  .string()
  .regex(/^\d+x\d+$/)
  .transform((text) => {
    const [width, height] = text.split("x");
    return { width: Number(width), height: Number(height) };
  });

const optionsSchema = z.object({
  outputDirectory: z.string().transform((path) => resolve(process.env.INIT_CWD ?? "", path)),
  filter: z.string().default(""),
  themes: z.array(z.enum(["light", "dark"])).default(["light", "dark"]),
  viewport: viewportSchema.prefault("390x844"),
  language: z.enum(LANGUAGE_CODES).optional(),
  textScale: z.coerce.number().positive().optional(),
  pixelRatio: z.coerce.number().positive().default(1),
  workers: z.string().default("1"),
});

export type ScreenshotOptions = z.infer<typeof optionsSchema>;

export function parseScreenshotOptions(args: string[]): z.ZodSafeParseResult<ScreenshotOptions> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      filter: { type: "string" },
      theme: { type: "string", multiple: true },
      viewport: { type: "string" },
      language: { type: "string" },
      "text-scale": { type: "string" },
      "pixel-ratio": { type: "string" },
      workers: { type: "string" },
    },
  });
  return optionsSchema.safeParse({
    ...values,
    outputDirectory: positionals[0],
    themes: values.theme,
    textScale: values["text-scale"],
    pixelRatio: values["pixel-ratio"],
  });
}
