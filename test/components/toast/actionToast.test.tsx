import { act, screen } from '@testing-library/react-native';
import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import Toast from 'react-native-toast-message';

import { ToastHost } from '@/app/ToastHost';
import { showActionToast } from '@/components/toast/actionToast';

import { renderInDesignSystem } from '../../support/renderInDesignSystem';
import { pressButton } from '../../support/userActions';

const ACTION = { icon: Check, label: 'Undo', onPress: jest.fn() };

function ToastSource({ message }: { message: string }) {
  useEffect(
    () => showActionToast({ icon: Check, tone: 'info', message, action: ACTION }),
    [message],
  );
  return null;
}

function Toasts({ messages }: { messages: string[] }) {
  return (
    <>
      <ToastHost />
      {messages.map((message) => (
        <ToastSource key={message} message={message} />
      ))}
    </>
  );
}

test('calls the action of the displayed toast', async () => {
  renderInDesignSystem(<Toasts messages={['First']} />);

  await pressButton('Undo');

  expect(ACTION.onPress).toHaveBeenCalledTimes(1);
});

test('exposes the message only to screen readers while labels are hidden', () => {
  renderInDesignSystem(<Toasts messages={['First']} />, { hasLabels: false });

  expect(screen.queryByText('First')).toBeNull();
  expect(screen.getByRole('alert')).toHaveAccessibleName('First');
});

test('displays only the latest toast', () => {
  renderInDesignSystem(<Toasts messages={['First', 'Second']} />);

  expect(screen.getByRole('alert')).toHaveAccessibleName('Second');
});

test.each(['First', 'Second'])('displays the %s toast after the other is removed', (message) => {
  renderInDesignSystem(<Toasts messages={['First', 'Second']} />);

  screen.rerender(<Toasts messages={[message]} />);

  expect(screen.getByRole('alert')).toHaveAccessibleName(message);
});

test('restores the replaced toast after the latest is dismissed', () => {
  renderInDesignSystem(<Toasts messages={['First', 'Second']} />);

  act(() => Toast.hide());

  expect(screen.getByRole('alert')).toHaveAccessibleName('First');
});

test('displays nothing after every toast is removed', () => {
  renderInDesignSystem(<Toasts messages={['First', 'Second']} />);

  screen.rerender(<Toasts messages={[]} />);

  expect(screen.queryByRole('alert')).toBeNull();
});
