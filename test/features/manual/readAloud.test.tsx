import { act, screen } from '@testing-library/react-native';

import englishManual from '@assets/manual/en.json';

import { emitAppStateChange } from '../../support/emitAppStateChange';
import { pressButton } from '../../support/userActions';
import { renderManualPage } from './renderManualPage';

const READ_LABEL = 'Read this page to me';

function listTexts(section: string | object): string[] {
  return typeof section === 'string' ? [section] : Object.values(section).flatMap(listTexts);
}

test.each([
  ['head-cat', englishManual.parts['head-cat']],
  ['gizmo-tentacle', englishManual.gizmos.tentacle],
  ['tools-badges', [englishManual.toolsets.badges, englishManual.tools.flew]],
  ['ethics-care', englishManual.ethics.care],
])('reads the texts of the page %s', async (pageId, section) => {
  const { services } = await renderManualPage(pageId);

  await pressButton(READ_LABEL);

  for (const text of listTexts(section)) {
    expect(services.speech.getActiveText()).toContain(text);
  }
});

test.each([
  ['the stop button', () => pressButton('Stop reading')],
  ['turning the page', () => pressButton(/^Next page/)],
  ['leaving the screen', () => pressButton('Back')],
  ['leaving the app', () => emitAppStateChange('background')],
])('%s stops the reading', async (_cause, interruptReading) => {
  const { services } = await renderManualPage('head-cat');
  await pressButton(READ_LABEL);
  const narration = services.speech.getActiveText();

  await interruptReading();

  expect(services.speech.getActiveText()).not.toBe(narration);
  expect(screen.queryByRole('button', { name: 'Stop reading' })).toBeNull();
});

test.each([
  ['head-goggle', 'It weighs one kilo. It has no lift of its own.'],
  ['back-wings', 'It weighs 1.4 kilos. It can lift 16.8 kilos.'],
])('reads the weight and the lift of %s', async (pageId, expectedText) => {
  const { services } = await renderManualPage(pageId);

  await pressButton(READ_LABEL);

  expect(services.speech.getActiveText()).toContain(expectedText);
});

test('introduces each page unasked in icons mode', async () => {
  const { services } = await renderManualPage('ethics-honesty');

  await pressButton(/^Previous page/);

  expect(services.speech.getActiveText()).toBe('Be kind. A good robot helps, and never hurts.');
});

test('offers to read again once the speech has finished', async () => {
  const { services } = await renderManualPage('head-cat');
  await pressButton(READ_LABEL);

  await act(async () => services.speech.finishUtterance());

  expect(screen.getByRole('button', { name: READ_LABEL })).toBeOnTheScreen();
});

test('has no button while the parent has turned speech off', async () => {
  const { stores } = await renderManualPage('head-cat');

  await act(async () => stores.settings.updateSettings({ isSpeechEnabled: false }));

  expect(screen.queryByRole('button', { name: READ_LABEL })).toBeNull();
});
