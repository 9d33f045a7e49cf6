import type {Page} from 'playwright-core';

/**
 * Runs in the page. It listens as React's DevTools do, and notes each component
 * that rendered, and each element that changed, by the marker that it is in.
 */
const WATCHER = `{
  const PERFORMED_WORK = 1;
  const FLOOR = '[data-testid=floor]';
  const blank = () => ({commits: 0, rendered: [], changed: []});
  let seen = blank();
  const ownerOf = element => element.closest('[role=img]')?.ariaLabel ?? 'floor';
  const elementOf = fiber => fiber && (fiber.stateNode instanceof Element ? fiber.stateNode : elementOf(fiber.child));

  function visit(fiber) {
    const element = fiber.flags & PERFORMED_WORK && elementOf(fiber);
    if (element && element.closest(FLOOR)) seen.rendered.push(ownerOf(element));
    if (fiber.child !== fiber.alternate?.child) {
      for (let child = fiber.child; child; child = child.sibling) visit(child);
    }
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_renderer, root) {
      seen.commits++;
      visit(root.current);
    },
  };

  new MutationObserver(changes => {
    for (const {target} of changes) {
      const element = target instanceof Element ? target : target.parentElement;
      if (element?.closest(FLOOR)) seen.changed.push(ownerOf(element));
    }
  }).observe(document, {subtree: true, childList: true, attributes: true, characterData: true});

  window.takeRenders = () => {
    const taken = seen;
    seen = blank();
    return taken;
  };
}`;

/** For a phone that has yet to open the app. The result gives what was drawn since it was last called. */
export async function watchRenders(page: Page) {
  await page.addInitScript(WATCHER);
  return () =>
    page.evaluate<{commits: number; rendered: string[]; changed: string[]}>(
      'takeRenders()',
    );
}
