import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const SETTLING = { timeout: 20_000 };

// Runs in the page.
const layoutFaults = async () => {
  const LEAST_TARGET = 44;
  const CONTROLS =
    'button, a, input, textarea, [role=button], [role=radio], [role=tab], [role=switch], [role=checkbox]';
  const SLACK = 1;

  await document.fonts.ready;
  const faults = [];
  const front =
    [...document.querySelectorAll('[role=dialog]')].pop() ?? document.body;
  const ancestry = element =>
    element ? [element, ...ancestry(element.parentElement)] : [];
  // A covered screen, or a card that is drawn beside the screen to be shared.
  const isPutAway = element =>
    element.ariaHidden === 'true' &&
    (element.offsetHeight >= window.innerHeight ||
      element.getBoundingClientRect().right < -window.innerWidth);
  const isShown = element =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !ancestry(element).some(isPutAway);

  for (const control of [...front.querySelectorAll(CONTROLS)].filter(isShown)) {
    const name = control.ariaLabel || control.textContent;
    const { width, height, left, right } = control.getBoundingClientRect();
    if (!/[\p{L}\p{N}]/u.test(name)) {
      faults.push(`Unlabelled: ${control.outerHTML.slice(0, 120)}`);
    }
    if (Math.round(Math.min(width, height)) < LEAST_TARGET) {
      faults.push(`Only ${width}×${height}: ${name}`);
    }
    if (left < -SLACK || right > window.innerWidth + SLACK) {
      faults.push(`Off the screen: ${name}`);
    }
  }

  const isClipped = (element, text) => {
    let scrolls = false;
    return ancestry(element).some(holder => {
      const { overflowX, overflowY } = getComputedStyle(holder);
      const box = holder.getBoundingClientRect();
      scrolls ||= /auto|scroll/.test(overflowY);
      // A font's box may stand taller than its line without any ink being lost.
      const leading = parseFloat(getComputedStyle(element).fontSize) / 4;
      const sticksOut =
        text.left < box.left - SLACK || text.right > box.right + SLACK;
      const hangsOut =
        text.top < box.top - leading || text.bottom > box.bottom + leading;
      return (
        (overflowX !== 'visible' && sticksOut) ||
        (overflowY !== 'visible' && !scrolls && hangsOut)
      );
    });
  };

  const range = document.createRange();
  const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    if (/[\p{L}\p{N}]/u.test(node.data) && isShown(node.parentElement)) {
      range.selectNodeContents(node);
      if (isClipped(node.parentElement, range.getBoundingClientRect())) {
        faults.push(`Clipped: ${node.data}`);
      }
      for (const word of node.data.matchAll(/\p{Script=Latin}+/gu)) {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const lines = [...range.getClientRects()].filter(line => line.width);
        if (lines.length > 1) {
          faults.push(`Broken over two lines: ${word[0]}`);
        }
      }
    }
  }
  return faults;
};

/** Nothing is clipped or off the screen; every control is labelled and big enough. */
export const expectTidy = (page, where) =>
  expect
    .poll(() => page.evaluate(layoutFaults), { message: where, ...SETTLING })
    .toEqual([]);

const axeFaults = async page => {
  // The other mode opens a second page each time, for frames that we do not have.
  const axe = new AxeBuilder({ page }).setLegacyMode();
  const { violations } = await axe
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
};

/** Tidy, and with no serious or critical finding by axe. */
export const expectAccessible = async (page, where) => {
  await expectTidy(page, where);
  await expect
    .poll(() => axeFaults(page), { message: where, ...SETTLING })
    .toEqual([]);
};
