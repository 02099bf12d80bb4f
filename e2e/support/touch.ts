import type { Locator, Page } from '@playwright/test';

export type Point = { x: number; y: number };

/** A position in the viewport, or an element whose center is meant. */
type TouchTarget = Point | Locator;

type ActiveTouch = {
  moveTo(target: TouchTarget): Promise<void>;
  tapWithSecondFinger(target: TouchTarget): Promise<void>;
  release(): Promise<void>;
};

const MOVE_STEP_COUNT = 12;

async function resolvePoint(target: TouchTarget): Promise<Point> {
  if ('x' in target) {
    return target;
  }
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`Touch target ${String(target)} is not visible`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Starts a touch and holds it. Uses the DevTools protocol, because Playwright can only tap. */
export async function startTouch(page: Page, start: TouchTarget): Promise<ActiveTouch> {
  const session = await page.context().newCDPSession(page);
  let position = await resolvePoint(start);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [position] });

  return {
    async moveTo(target) {
      const origin = position;
      const destination = await resolvePoint(target);
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const fraction = step / MOVE_STEP_COUNT;
        position = {
          x: origin.x + (destination.x - origin.x) * fraction,
          y: origin.y + (destination.y - origin.y) * fraction,
        };
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [position],
        });
      }
    },
    async tapWithSecondFinger(target) {
      const secondPoint = { ...(await resolvePoint(target)), id: 1 };
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [{ ...position, id: 0 }, secondPoint],
      });
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [secondPoint],
      });
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
}

export async function dragByTouch(page: Page, start: TouchTarget, end: TouchTarget): Promise<void> {
  const touch = await startTouch(page, start);
  await touch.moveTo(end);
  await touch.release();
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).tap();
}
