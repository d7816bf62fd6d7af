import type { Locator, Page } from '@playwright/test';

declare global {
  interface Window {
    /** The first DOM element of each component render since recording began; null when it has none. */
    renderedElements?: (Element | null)[];
  }
}

/** While this sessionStorage key is set, a page records from its first render. */
export const RECORD_FROM_LAUNCH_KEY = 'recordRendersFromLaunch';

/**
 * Records component renders through the hook that React offers to its DevTools, which production
 * builds also call. Nothing is recorded, or slowed, until `startRenderRecording`.
 */
export async function installRenderRecorder(page: Page): Promise<void> {
  await page.addInitScript((recordFromLaunchKey) => {
    if (sessionStorage.getItem(recordFromLaunchKey)) window.renderedElements = [];

    interface Fiber {
      tag: number;
      flags: number;
      stateNode: unknown;
      child: Fiber | null;
      sibling: Fiber | null;
      alternate: Fiber | null;
    }
    // Function, class, forwardRef and simple memo components, as in React's ReactWorkTags.
    const componentTags = [0, 1, 11, 15];
    const performedWorkFlag = 1;

    function findFirstElement(fiber: Fiber): Element | null {
      if (fiber.stateNode instanceof Element) return fiber.stateNode;
      return fiber.child && findFirstElement(fiber.child);
    }

    function recordRenders(fiber: Fiber): void {
      if (componentTags.includes(fiber.tag) && fiber.flags & performedWorkFlag) {
        window.renderedElements?.push(findFirstElement(fiber));
      }
      // React reuses the children of a fiber below which nothing rendered.
      if (fiber.child === fiber.alternate?.child) return;
      for (let child = fiber.child; child; child = child.sibling) recordRenders(child);
    }

    Object.assign(window, {
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot(_rendererId: number, root: { current: Fiber }) {
          if (window.renderedElements) recordRenders(root.current);
        },
      },
    });
  }, RECORD_FROM_LAUNCH_KEY);
}

export async function startRenderRecording(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.renderedElements = [];
  });
}

/** Counts the recorded renders whose element is, or is inside, one that `target` matches. */
export function countRendersWithin(target: Locator): Promise<number> {
  return target.evaluateAll(
    (containers) =>
      (window.renderedElements ?? []).filter((element) =>
        containers.some((container) => container.contains(element)),
      ).length,
  );
}
