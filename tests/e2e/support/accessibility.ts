import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

/** Fails on serious and critical axe violations. Legacy mode avoids opening a second page for each scan. */
export async function expectAccessiblePage(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const failures = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
  expect(failures).toEqual([]);
}
