import { isQuestion } from '../../../rules/catalog.js';

const sorted = words => [...words].sort().join('\n');

// Runs in the page.
const untilEnabled = async control => {
  while (control.isConnected && control.disabled) {
    await new Promise(requestAnimationFrame);
  }
};

/** Plays the steps that `stepsOf` of the built content gives. */
export const stepPlayerOf = (page, t, { named, button }) => {
  const bank = named('group', t('lesson.wordBank'));
  const tray = named('group', t('lesson.yourAnswer'));
  const tile = word => named('button', word, bank).first();

  const placeTiles = async words => {
    for (const word of words) {
      await tile(word).click();
    }
  };

  const KINDS = {
    verse: {
      isShown: ({ heading }) => named('heading', heading).isVisible(),
    },
    choice: {
      isShown: ({ question }) =>
        named('radiogroup', question.prompt).isVisible(),
      pick: ({ question: { right, wrong } }, isRight) =>
        named('radio', isRight ? right : wrong[0]).click(),
    },
    fill: {
      isShown: ({ exercise: { before, after } }) =>
        named('group', `${before}${t('lesson.blank')}${after}`).isVisible(),
      pick: ({ exercise: { answer, distractors } }, isRight) =>
        tile(isRight ? answer : distractors[0]).click(),
    },
    order: {
      isShown: async ({ exercise }) =>
        sorted(await bank.getByRole('button').allTextContents()) ===
        sorted(exercise.tiles),
      pick: ({ exercise: { tiles } }, isRight) =>
        placeTiles(isRight ? tiles : [...tiles.slice(1), tiles[0]]),
    },
  };

  /** Which of these steps is waiting to be played; none once the run is over. */
  const shownStep = async steps => {
    await button('lesson.leave')
      .or(named('heading', t('finish.lesson')))
      .or(named('heading', t('finish.quiz')))
      .waitFor();
    for (const step of steps) {
      if (await KINDS[step.type].isShown(step)) {
        return step;
      }
    }
    await button('lesson.leave').waitFor({ state: 'hidden' });
    return undefined;
  };

  /** Builds an answer, and leaves it unchecked. */
  const pick = (step, isRight = true) => KINDS[step.type].pick(step, isRight);

  const check = async (isRight = true) => {
    await button('lesson.check').click();
    const verdict = t(`lesson.verdict.${isRight ? 'right' : 'wrong'}`);
    await page.getByRole('alert').filter({ hasText: verdict }).waitFor();
  };

  const answer = async (step, isRight = true) => {
    await pick(step, isRight);
    await check(isRight);
  };

  /** Presses Continue, and waits until what it belonged to has gone. */
  const proceed = async (within = page) => {
    const control = named('button', t('common.continue'), within);
    const pressed = await control.elementHandle();
    // Playwright's own wait backs off, and would double the length of a lesson.
    await pressed.evaluate(untilEnabled);
    await pressed.click();
    await pressed.waitForElementState('hidden');
  };

  const play = async (steps, isRight = true) => {
    for (const step of steps) {
      if (isQuestion(step)) {
        await answer(step, isRight);
      }
      await proceed();
    }
  };

  /** Plays whichever of these steps come, to the finish. Gives those that came. */
  const playOut = async steps => {
    const step = await shownStep(steps);
    if (!step) {
      return [];
    }
    await play([step]);
    return [step, ...(await playOut(steps))];
  };

  return {
    bank,
    tray,
    tile,
    placeTiles,
    shownStep,
    pick,
    check,
    answer,
    proceed,
    play,
    playOut,
  };
};
