import { writeFileSync } from "node:fs";
import { listAssetLicenses } from "./asset-licenses";
import { createNotices } from "./create-notices";
import { listShippedPackageDirectories } from "./list-shipped-packages";
import { getStandardLicenseText, type LicensedWork, readPackageLicense } from "./read-licenses";

const OUTPUT_FILE = "apps/mobile/src/screens/legal/notices.generated.json";

/** Linked as a prebuilt binary by @shopify/react-native-skia, under its own licence. */
const SKIA_LICENSE: LicensedWork = {
  name: "Skia",
  license: "BSD-3-Clause",
  licenseText: getStandardLicenseText("BSD-3-Clause", "2011 Google Inc"),
};

const packageLicenses = listShippedPackageDirectories().map(readPackageLicense);
const notices = createNotices(listAssetLicenses(), [...packageLicenses, SKIA_LICENSE]);
writeFileSync(OUTPUT_FILE, `${JSON.stringify(notices, null, 2)}\n`);
console.log(`Wrote ${notices.packages.length} packages and ${notices.licenseTexts.length} texts`);
