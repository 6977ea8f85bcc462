import axe from 'axe-core';

import { LANGUAGES } from '@/domain/language';
import { i18n } from '@/translation';

import { expect, test } from '../support/fixtures';
import { CONTENT } from './content';
import { findLayoutFaults } from './findLayoutFaults';
import { defineScenarios } from './scenarios';
import { seedScreenData } from './seedScreenData';

const USER_NAMES = ['customer', 'owner', 'signedOut', 'newUser', 'remoteCustomer', 'newOwner'];
const TEXT_SIZES = ['normal', 'large', 'double'];
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

/** react-native-web always reports a font scale of 1, so the served bundle is edited to report 2. */
function simulateDoubleFontScale(page) {
  return page.route('**/_expo/static/js/**', async (route) => {
    const source = await (await route.fetch()).text();
    expect(source.includes('fontScale:1')).toBe(true);
    await route.fulfill({
      contentType: 'text/javascript',
      body: source.replaceAll('fontScale:1', 'fontScale:2'),
    });
  });
}

/** Changes only what the device reports. Cutting the connection would leave listeners behind in the emulator. */
function reportNetworkState(page, isOnline) {
  return page.evaluate((value) => {
    Object.defineProperty(navigator, 'onLine', { value, configurable: true });
    navigator.connection.dispatchEvent(new Event('change'));
  }, isOnline);
}

async function waitUntilSettled(page) {
  await page.getByRole('button').first().waitFor();
  const busyIndicators = page
    .locator('[role=progressbar]:not([aria-valuenow])')
    .filter({ visible: true });
  const readLayout = () => page.evaluate(() => document.body.innerHTML);
  let previousLayout;
  await expect
    .poll(
      async () => {
        const layout = await readLayout();
        const isSettled = layout === previousLayout && (await busyIndicators.count()) === 0;
        previousLayout = layout;
        return isSettled;
      },
      { intervals: [120] },
    )
    .toBe(true);
}

async function findAxeViolations(page) {
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      (node) => `axe ${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    ),
  );
}

async function auditScreen(page, language, screenshotPrefix) {
  const faults = [];
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await waitUntilSettled(page);
    await page.screenshot({ path: `build/screenshots/${screenshotPrefix}-${viewport.width}.png` });
    faults.push(
      ...(await page.evaluate(findLayoutFaults, language)).map(
        (fault) => `${viewport.width} px: ${fault}`,
      ),
    );
  }
  faults.push(...(await findAxeViolations(page)));
  return faults.map((fault) => `${screenshotPrefix}: ${fault}`);
}

for (const userName of USER_NAMES) {
  for (const language of LANGUAGES) {
    for (const textSize of TEXT_SIZES) {
      test(`${userName} screens in ${language} at ${textSize} text have no faults`, async ({
        backend,
        openApp,
      }) => {
        const t = i18n.getFixedT(language);
        const content = CONTENT[language];
        const data = await seedScreenData(backend, content);
        const faults = [];
        const page = await openApp(
          data.users[userName],
          'about:blank',
          userName === 'newOwner' ? { permissions: [] } : {},
        );
        await page.addInitScript(
          (json) => localStorage.setItem('thaila/v1/preferences', json),
          JSON.stringify({ language, largeText: textSize === 'large' }),
        );
        await page.addInitScript(axe.source);
        if (textSize === 'double') await simulateDoubleFontScale(page);
        page.on('console', (message) => {
          // The browser itself logs each request that the offline and error scenarios make fail.
          if (message.type() === 'error' && !message.text().includes('net::ERR_'))
            faults.push(`console: ${message.text()}`);
        });

        for (const [name, path, runSteps] of defineScenarios({ page, t, backend, content, data })[
          userName
        ]) {
          await test.step(name, async () => {
            await (path ? page.goto(path) : reportNetworkState(page, true));
            await waitUntilSettled(page);
            await expect(page.getByText(t('alerts.weakConnection'))).toBeHidden();
            await runSteps?.();
            faults.push(...(await auditScreen(page, language, `${language}-${textSize}/${name}`)));
            await reportNetworkState(page, false);
            faults.push(
              ...(await auditScreen(page, language, `${language}-${textSize}/offline/${name}`)),
            );
          });
        }
        expect(faults).toEqual([]);
      });
    }
  }
}

test('the audit reports each kind of fault', async ({ page }) => {
  await page.setContent(`
    <p style="font-size: 12px">tiny</p>
    <p style="color: #777">grey</p>
    <p style="width: 20px; overflow: hidden">truncated</p>
    <p style="width: 20px; overflow-wrap: anywhere">₹105.00</p>
    <p>cart.title</p><p style="margin-top: -34px">above</p>
    <button style="font-size: 16px">OK</button>
    <div style="width: 900px; height: 1px"></div>`);
  const faults = await page.evaluate(findLayoutFaults, 'en');
  const expectedKinds = [
    'small text',
    'low contrast',
    'clipped',
    'word split',
    'untranslated',
    'overlapping',
    'small target',
    'sideways',
  ];
  expect(faults).toEqual(
    expect.arrayContaining(expectedKinds.map((kind) => expect.stringContaining(kind))),
  );
});
