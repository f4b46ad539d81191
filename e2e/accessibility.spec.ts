import { AxeBuilder } from '@axe-core/playwright';
import { test } from './scenes/open-scene';
import { SCENES, SCREENS } from './scenes/scenes';
import { expect } from './support/fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** The states that have controls which no screen shows by default. */
const AUDITED_STATES = [
  'feed.loading',
  'feed.long',
  'feed.report-sheet',
  'composer.event',
  'composer.poll',
  'post.poll',
  'chat.long',
  'chat.sheet',
];

const auditedScenes = SCENES.filter(({ name }) => name in SCREENS || AUDITED_STATES.includes(name));

for (const scene of auditedScenes) {
  test(`${scene.name} has no WCAG A or AA violation`, async ({ openScene }) => {
    const page = await openScene(scene);

    // Legacy mode analyzes in the page itself instead of opening a second one.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(WCAG_TAGS)
      .analyze();

    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
    expect(findings).toEqual([]);
  });
}
