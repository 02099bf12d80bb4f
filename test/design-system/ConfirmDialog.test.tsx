import { fireEvent, screen } from '@testing-library/react-native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';

import { AppText, ConfirmDialog, DURATIONS_MS, ScreenLayout } from '@/design-system';

import { renderInDesignSystem } from '../support/renderInDesignSystem';
import { activateControl } from '../support/screenReader';
import { pressAndroidBackButton, pressButton } from '../support/userActions';

function DialogScreen({ onAnswer }: { onAnswer: (label: string) => void }) {
  const [isOpen, setIsOpen] = useState(true);
  const createAnswer = (label: string) => ({ icon: Check, label, onPress: () => onAnswer(label) });
  const dialog = (
    <ConfirmDialog
      title="Keep it?"
      illustration={null}
      secondaryAnswer={{ ...createAnswer('Discard'), tone: 'danger' }}
      primaryAnswer={createAnswer('Keep')}
      closeLabel="Close"
      onClose={() => setIsOpen(false)}
    />
  );

  return (
    <ScreenLayout overlay={isOpen && dialog}>
      <AppText>Content</AppText>
    </ScreenLayout>
  );
}

function renderDialog(options?: { hasLabels: boolean }) {
  const onAnswer = jest.fn();
  renderInDesignSystem(<DialogScreen onAnswer={onAnswer} />, options);
  return { onAnswer };
}

test.each(['Keep', 'Discard'])('reports the answer %s', async (label) => {
  const { onAnswer } = renderDialog();

  await pressButton(label);

  expect(onAnswer.mock.calls).toEqual([[label]]);
});

test.each([
  { label: 'Keep', delayMs: 0, answerCount: 1 },
  { label: 'Discard', delayMs: DURATIONS_MS.doubleTapTimeout - 1, answerCount: 0 },
  { label: 'Discard', delayMs: DURATIONS_MS.doubleTapTimeout, answerCount: 1 },
])(
  'reports $answerCount answers for $label after $delayMs ms',
  async ({ label, delayMs, answerCount }) => {
    const clockSpy = jest.spyOn(performance, 'now').mockReturnValue(0);
    const { onAnswer } = renderDialog();
    clockSpy.mockReturnValue(delayMs);

    await activateControl(label);
    clockSpy.mockRestore();

    expect(onAnswer).toHaveBeenCalledTimes(answerCount);
  },
);

test('announces its question to screen readers', () => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  renderDialog();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Keep it?');
});

test('closes the keyboard', () => {
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

  renderDialog();

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});

test('exposes its question only to screen readers while labels are hidden', () => {
  renderDialog({ hasLabels: false });

  expect(screen.queryByText(/Keep|Discard/)).toBeNull();
  expect(screen.getByRole('heading', { name: 'Keep it?' })).toBeOnTheScreen();
});

test('hides the screen content from screen readers', () => {
  renderDialog();

  expect(screen.queryByText('Content')).toBeNull();
  expect(screen.getByText('Content', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('exposes the screen content again after closing', async () => {
  renderDialog();

  await pressButton('Close');

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

test("closes on the platform's back action", async () => {
  renderDialog();

  if (Platform.OS === 'android') {
    await pressAndroidBackButton();
  } else {
    fireEvent(screen.getByText('Keep it?'), 'accessibilityEscape');
  }

  expect(screen.queryByText('Keep it?')).toBeNull();
});
