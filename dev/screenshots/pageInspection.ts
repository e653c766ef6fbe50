import { TEXT_STYLES } from '../../src/theme/tokens';

function listTextElements(): HTMLElement[] {
  return Array.from(document.querySelectorAll<HTMLElement>('#root [dir], input, textarea'));
}

/** react-native-web has no system font scale. Text with a computed size keeps it. */
export function scaleText(fontScale: number): void {
  for (const element of listTextElements()) {
    const { fontFamily, fontSize } = getComputedStyle(element);
    const textStyle = Object.values(TEXT_STYLES).find(
      style => style.fontFamily === fontFamily && `${style.fontSize}px` === fontSize,
    );
    if (textStyle) {
      element.style.fontSize = `${textStyle.fontSize * fontScale}px`;
      element.style.lineHeight = `${textStyle.lineHeight * fontScale}px`;
    }
  }
}

function isInHorizontalScroller({ parentElement }: HTMLElement): boolean {
  return (
    parentElement !== null &&
    (getComputedStyle(parentElement).overflowX === 'auto' || isInHorizontalScroller(parentElement))
  );
}

function isOverflowing(element: HTMLElement): boolean {
  const { left, right } = element.getBoundingClientRect();
  const parentRight = element.parentElement?.getBoundingClientRect().right ?? Infinity;
  const isPositioned = getComputedStyle(element).position === 'absolute';
  return left < -1 || right > innerWidth + 1 || (!isPositioned && right > parentRight + 1);
}

export function listOverflowingTexts(): string[] {
  if (document.documentElement.scrollWidth > innerWidth) {
    return ['(document)'];
  }
  return listTextElements()
    .filter(element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter(element => isOverflowing(element) && !isInHorizontalScroller(element))
    .map(element => element.textContent ?? '');
}
