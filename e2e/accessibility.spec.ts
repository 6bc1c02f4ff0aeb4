import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { EXTREME_SCENARIO, ORDINARY_SCENARIO, visitEveryScreen } from './support/screens';

test.describe.configure({ timeout: 300_000 });

for (const colorScheme of ['dark', 'light'] as const) {
  test(`axe finds nothing serious on any screen in the ${colorScheme} theme`, async ({
    device,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await visitEveryScreen(device, ORDINARY_SCENARIO, async (screenName) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
      expect.soft(findings, screenName).toEqual([]);
    });
  });
}

test('at 320 px with the longest inputs, no text overflows and every button is 44 px tall', async ({
  device,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await visitEveryScreen(device, EXTREME_SCENARIO, async (screenName) => {
    const overflowingTexts = await page
      .locator('div[dir=auto]:visible')
      .evaluateAll((elements) =>
        elements
          .filter((element) => element.getBoundingClientRect().right > 320.5)
          .map((element) => element.textContent),
      );
    const shortControls = await page
      .locator('button:visible, [role=radio]:visible, [role=checkbox]:visible')
      .evaluateAll((elements) =>
        elements
          .filter((element) => element.getBoundingClientRect().height < 44)
          .map((element) => element.outerHTML),
      );
    expect.soft([...overflowingTexts, ...shortControls], screenName).toEqual([]);
  });
});

test('on a desktop the app is a centred, phone-width column', async ({ device, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await device.openPath('/');
  expect(await page.getByRole('main').boundingBox()).toMatchObject({ x: 400, width: 480 });
});
