// A browser has neither the system's text size nor a keyboard on its screen. These stand in for them.
import type { Page } from "@playwright/test";

/** Takes effect at the next load, and needs the service worker to be blocked. */
export async function enlargeText(page: Page, scale: number): Promise<void> {
  // React Native's browser build reports a fixed scale, and so layouts that ask would not adapt.
  await page.route("**/entry-*.js", async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replaceAll("fontScale:1,", `fontScale:${scale},`);
    await route.fulfill({ contentType: "text/javascript", body });
  });
  // Every size of ours becomes a style rule. Icons, which a device leaves alone too, are inline.
  await page.addInitScript(`{
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      const grow = (_, name, pixels) => name + pixels * ${scale} + "px";
      return insertRule.call(this, rule.replace(/(font-size:|line-height:)([0-9.]+)px/g, grow), index);
    };
  }`);
}

/** The text in view that is cut short, broken within a word, or spills out of its control or the window. */
export const clippedText = (page: Page): Promise<string[]> =>
  page.evaluate<string[]>(`[...document.querySelectorAll("[dir=auto]:not([aria-hidden], input)")]
    .filter((text) => {
      if (!text.checkVisibility() || text.closest("[aria-label='Products to show']")) return false;
      const box = text.getBoundingClientRect();
      const control = text.closest("[role=button], [role=radio], [role=group]") ?? document.body;
      const { left, right } = control.getBoundingClientRect();
      const isBroken = (node) => [...(node.data ?? "").matchAll(/\\S+/g)].some(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range.getClientRects().length > 1;
      });
      return [...text.childNodes].some(isBroken) || text.scrollHeight > text.clientHeight + 4 || text.scrollWidth > text.clientWidth + 1
        || box.left < Math.max(0, left) - 1 || box.right > Math.min(innerWidth, right) + 1;
    })
    .map((text) => text.textContent)`);

/** As on a device, the window keeps its size and the app ends where the keyboard begins. */
export async function raiseKeyboard(page: Page, height: number): Promise<void> {
  await page.addStyleTag({ content: `#root { height: calc(100% - ${height}px) !important }` });
}
