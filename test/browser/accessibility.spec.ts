import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "@playwright/test";
import { loadScenarios, runScenario } from "./support/scenario";

for (const scenario of loadScenarios()) {
  test(`${scenario.name} has no serious axe violation`, async ({ page }) => {
    await runScenario(page, scenario);

    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();

    const findings = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
      );
    expect(findings).toEqual([]);
  });
}
