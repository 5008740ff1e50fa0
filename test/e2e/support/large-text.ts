import type { Page } from '@playwright/test';

const FONT_SCALE = 2;
/** A longer word may break across lines, as a long name must. */
const MAX_UNBROKEN_WORD_LENGTH = 6;
const MIN_SCROLL_VIEW_HEIGHT = 120;

type ReactFiber = {
    return: ReactFiber | null;
    memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
};

/** Runs in the browser. Returns the function that restores the original sizes. */
function scaleDocumentText(fontScale: number) {
    // react-native-web leaves both props out of the DOM, so they are read from the component.
    function getMaxFontScale(element: HTMLElement) {
        const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
        for (let fiber: ReactFiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
            const props = fiber.memoizedProps;
            if (props?.allowFontScaling === false) return 1;
            if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
        }
        return Infinity;
    }

    const elements = document.querySelectorAll<HTMLElement>('[dir=auto], span, input, textarea');
    const texts = [...elements].map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scale = Math.min(fontScale, getMaxFontScale(element));
        return {
            element,
            original: { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight },
            scaled: {
                fontSize: `calc(${fontSize} * ${scale})`,
                lineHeight: lineHeight === 'normal' ? '' : `calc(${lineHeight} * ${scale})`,
            },
        };
    });
    for (const { element, scaled } of texts) Object.assign(element.style, scaled);
    return () => {
        for (const { element, original } of texts) Object.assign(element.style, original);
    };
}

/** Runs in the browser. Text that ends in an ellipsis is truncated on purpose, and is not listed. */
function listDocumentTextDefects(limits: { maxWordLength: number; minScrollHeight: number }) {
    const TOLERANCE = 1.5;
    // A toast slides in from outside the window.
    const SKIPPED_SELECTOR = '[aria-hidden=true], svg, [data-testid=toast]';

    function findOverflow(element: Element) {
        const box = element.getBoundingClientRect();
        const lineHeight = parseFloat(getComputedStyle(element).lineHeight);
        if (element.tagName === 'DIV' && box.height < lineHeight - TOLERANCE) return 'too tall';
        let isScrolledX = false;
        let isScrolledY = false;
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
            const { overflowX, overflowY, backgroundColor } = getComputedStyle(parent);
            const bounds = parent.getBoundingClientRect();
            const hasHiddenContent =
                overflowY === 'auto' && parent.scrollHeight > bounds.height + 1;
            if (hasHiddenContent && bounds.height < limits.minScrollHeight) {
                return 'scroll view too short';
            }
            isScrolledX ||= overflowX === 'auto';
            isScrolledY ||= overflowY === 'auto';
            const hasVisibleEdge =
                overflowX !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)';
            const excessX = Math.max(bounds.left - box.left, box.right - bounds.right);
            const excessY = Math.max(bounds.top - box.top, box.bottom - bounds.bottom);
            if (hasVisibleEdge && !isScrolledX && excessX > TOLERANCE) return 'too wide';
            if (hasVisibleEdge && !isScrolledY && excessY > TOLERANCE) return 'too tall';
        }
        return undefined;
    }

    function findBrokenWord(node: Text) {
        for (const { 0: word, index } of node.data.matchAll(/[\p{Script=Latin}\d@.]+/gu)) {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
            if (lineCount > 1 && word.length <= limits.maxWordLength) return `breaks "${word}"`;
        }
        return undefined;
    }

    const defects = new Set<string>();
    const root =
        [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.getElementById('root')!;
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
        const node = walker.currentNode as Text;
        const element = node.parentElement!;
        if (!element.checkVisibility() || element.closest(SKIPPED_SELECTOR)) continue;
        const isTruncated = getComputedStyle(element).textOverflow === 'ellipsis';
        const defect = findOverflow(element) ?? (isTruncated ? undefined : findBrokenWord(node));
        if (defect) defects.add(`${defect}: ${node.data.slice(0, 60)}`);
    }
    return [...defects];
}

/** Runs `inspect` with text at 200%, as a phone's font setting draws it. Icons keep their size. */
export async function runWithLargeText<Result>(page: Page, inspect: () => Promise<Result>) {
    const restoreHandle = await page.evaluateHandle(scaleDocumentText, FONT_SCALE);
    const result = await inspect();
    await restoreHandle.evaluate((restoreText) => restoreText());
    return result;
}

/** Lists text that is clipped, overflows its container, or has too little room to be read. */
export function listTextDefects(page: Page) {
    return page.evaluate(listDocumentTextDefects, {
        maxWordLength: MAX_UNBROKEN_WORD_LENGTH,
        minScrollHeight: MIN_SCROLL_VIEW_HEIGHT,
    });
}
