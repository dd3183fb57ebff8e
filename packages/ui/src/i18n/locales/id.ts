import { backup } from "./id/backup";
import { common } from "./id/common";
import { currencies } from "./id/currencies";
import { entry } from "./id/entry";
import { journal } from "./id/journal";
import { legal } from "./id/legal";
import { limits } from "./id/limits";
import { onboarding } from "./id/onboarding";
import { paywall } from "./id/paywall";
import { rates } from "./id/rates";
import { recovery } from "./id/recovery";
import { result } from "./id/result";
import { scan } from "./id/scan";
import { settings } from "./id/settings";
import { summaries } from "./id/summaries";
import { total } from "./id/total";

export const id = {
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
