import { focusElement, GROUP_SELECTOR, ROW_SELECTOR } from './previewFocusEngine';

type Direction = { isHorizontal: boolean; sign: 1 | -1 };

const DIRECTIONS_BY_KEY: Record<string, Direction> = {
  ArrowLeft: { isHorizontal: true, sign: -1 },
  ArrowRight: { isHorizontal: true, sign: 1 },
  ArrowUp: { isHorizontal: false, sign: -1 },
  ArrowDown: { isHorizontal: false, sign: 1 },
};

const CONTROL_SELECTOR = '[role=button], [role=switch]';

const lastControlsByGroup = new WeakMap<Element, Element>();

/** Returns Infinity unless `to` lies in a straight line from `from` in `direction`. */
function measureDistance(from: DOMRect, to: DOMRect, { isHorizontal, sign }: Direction): number {
  const isInLine = isHorizontal
    ? to.top < from.bottom && to.bottom > from.top
    : to.left < from.right && to.right > from.left;
  const centerOffset = isHorizontal
    ? (to.left + to.right - from.left - from.right) / 2
    : (to.top + to.bottom - from.top - from.bottom) / 2;
  return isInLine && sign * centerOffset > 0 ? sign * centerOffset : Infinity;
}

/** Follows Apple TV's rules, which are stricter than Android's: only straight lines and groups. */
function moveFocus(control: Element, direction: Direction): void {
  const searchRoot = (direction.isHorizontal && control.closest(ROW_SELECTOR)) || document.body;
  const group = control.closest(GROUP_SELECTOR);
  const controls = [...searchRoot.querySelectorAll(CONTROL_SELECTOR)].filter((element) =>
    [group, null].includes(element.closest(GROUP_SELECTOR)),
  );
  const bounds = control.getBoundingClientRect();
  const [nearest] = [...controls, ...searchRoot.querySelectorAll(GROUP_SELECTOR)]
    .filter((element) => !element.contains(control))
    .map((element) => ({
      element,
      distance: measureDistance(bounds, element.getBoundingClientRect(), direction),
    }))
    .filter(({ distance }) => distance < Infinity)
    .sort((first, second) => first.distance - second.distance);
  if (!nearest) {
    return;
  }
  if (group) {
    lastControlsByGroup.set(group, control);
  }
  const lastControl = lastControlsByGroup.get(nearest.element);
  const firstControl = nearest.element.querySelector(CONTROL_SELECTOR) ?? nearest.element;
  focusElement(lastControl?.isConnected ? lastControl : firstControl);
}

/** Makes the arrow keys the remote's pad and Escape its Back key. Enter already presses a control. */
export function startKeyboardRemote(onBack: () => void): void {
  document.head.insertAdjacentHTML('beforeend', '<style>:focus { outline: none }</style>');

  function handleKeyDown(event: KeyboardEvent) {
    const control = document.activeElement?.closest(CONTROL_SELECTOR);
    const isTyping = document.activeElement instanceof HTMLInputElement;
    const direction = DIRECTIONS_BY_KEY[event.key];
    if (isTyping && ['Enter', 'Escape'].includes(event.key)) {
      // A TV closes its keyboard. The timeout lets the input handle the key first.
      setTimeout(() => focusElement(control));
    } else if (event.key === 'Escape') {
      onBack();
    } else if (direction && !control) {
      const controls = [...document.querySelectorAll(CONTROL_SELECTOR)];
      focusElement(controls.find((element) => element.checkVisibility()));
    } else if (direction && control && !(isTyping && direction.isHorizontal)) {
      event.preventDefault();
      moveFocus(control, direction);
    }
  }

  // A text input stops its key events from bubbling.
  window.addEventListener('keydown', handleKeyDown, { capture: true });
}
