import type { LicensedWork } from "./read-licenses";

const HORIZONTAL_RULE_PATTERN = /^[-=]{4,}\r?$/gm;

type Notice = { name: string; license: string; textIndex: number };

type Notices = { assets: Notice[]; packages: Notice[]; licenseTexts: string[] };

/** Joins hard-wrapped lines, which would wrap a second time on a phone. Keeps the paragraphs. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(HORIZONTAL_RULE_PATTERN, "")
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
    .join("\n\n");
}

/** Sorts each list by name, lists a repeated work once, and stores each distinct text once. */
export function createNotices(assets: LicensedWork[], packages: LicensedWork[]): Notices {
  const licenseTexts: string[] = [];

  function createNotice({ name, license, licenseText }: LicensedWork): Notice {
    const text = unwrapParagraphs(licenseText);
    if (!licenseTexts.includes(text)) {
      licenseTexts.push(text);
    }
    return { name, license, textIndex: licenseTexts.indexOf(text) };
  }

  function listNotices(works: LicensedWork[]): Notice[] {
    const notices = works
      .toSorted((first, second) => first.name.localeCompare(second.name, "en"))
      .map(createNotice);
    return [...new Map(notices.map((notice) => [JSON.stringify(notice), notice])).values()];
  }

  return { assets: listNotices(assets), packages: listNotices(packages), licenseTexts };
}
