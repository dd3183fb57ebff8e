import { backup } from "./en/backup";
import { common } from "./en/common";
import { currencies } from "./en/currencies";
import { entry } from "./en/entry";
import { journal } from "./en/journal";
import { legal } from "./en/legal";
import { limits } from "./en/limits";
import { onboarding } from "./en/onboarding";
import { paywall } from "./en/paywall";
import { rates } from "./en/rates";
import { recovery } from "./en/recovery";
import { result } from "./en/result";
import { scan } from "./en/scan";
import { settings } from "./en/settings";
import { summaries } from "./en/summaries";
import { total } from "./en/total";

export const en = {
  backup,
  common,
  currencies,
  entry,
  journal,
  legal,
  limits,
  onboarding,
  paywall,
  rates,
  recovery,
  result,
  scan,
  settings,
  summaries,
  total,
};
