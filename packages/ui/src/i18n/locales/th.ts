import { backup } from "./th/backup";
import { common } from "./th/common";
import { currencies } from "./th/currencies";
import { entry } from "./th/entry";
import { journal } from "./th/journal";
import { legal } from "./th/legal";
import { limits } from "./th/limits";
import { onboarding } from "./th/onboarding";
import { paywall } from "./th/paywall";
import { rates } from "./th/rates";
import { recovery } from "./th/recovery";
import { result } from "./th/result";
import { scan } from "./th/scan";
import { settings } from "./th/settings";
import { summaries } from "./th/summaries";
import { total } from "./th/total";

export const th = {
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
