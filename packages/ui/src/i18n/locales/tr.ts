import { backup } from "./tr/backup";
import { common } from "./tr/common";
import { currencies } from "./tr/currencies";
import { entry } from "./tr/entry";
import { journal } from "./tr/journal";
import { legal } from "./tr/legal";
import { limits } from "./tr/limits";
import { onboarding } from "./tr/onboarding";
import { paywall } from "./tr/paywall";
import { rates } from "./tr/rates";
import { recovery } from "./tr/recovery";
import { result } from "./tr/result";
import { scan } from "./tr/scan";
import { settings } from "./tr/settings";
import { summaries } from "./tr/summaries";
import { total } from "./tr/total";

export const tr = {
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
