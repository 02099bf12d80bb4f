import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { SceneCanvas } from '@/rendering/SceneCanvas';
import englishManual from '@assets/manual/en.json';
import spanishManual from '@assets/manual/es.json';

import { findWorkletViolations } from '../../support/findWorkletViolations';
import { createTestProfile } from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';
import { pressButton, setWindowSize } from '../../support/userActions';
import { renderBuilder } from '../builder/renderBuilder';
import { renderManualPage } from './renderManualPage';

function listSymbolFills(rowName: RegExp): number[] {
  return within(screen.getByRole('img', { name: rowName }))
    .getAllByTestId('symbol-fill')
    .map((fill) => Math.round(parseFloat(StyleSheet.flatten(fill.props.style).width)));
}

test('leads from the Showroom through the contents and a chapter to a page', async () => {
  await renderApp({ profiles: [createTestProfile()], route: { name: 'Showroom', params: {} } });

  await pressButton('Manual');
  await pressButton('Legs');
  await pressButton('Land boat');

  expect(screen.getByRole('heading', { name: 'Land boat' })).toBeOnTheScreen();
});

test('opens the page of the part that is selected in the Builder', async () => {
  await renderBuilder({ savedParts: SAMPLE_BUILDS.walker });
  await fireEventAsync(screen.getByRole('button', { name: 'Legs: Plodders' }), 'accessibilityTap');

  await pressButton('Read about Plodders');

  expect(screen.getByRole('heading', { name: 'Plodders' })).toBeOnTheScreen();
});

test.each([
  ['en-GB', englishManual, '1.4 kg'],
  ['es-ES', spanishManual, '1,4 kg'],
])('shows the texts and the weight of a part in %s', async (languageTag, manual, weightText) => {
  await renderManualPage('back-wings', languageTag);

  for (const text of [...Object.values(manual.parts['back-wings']), weightText]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('draws one symbol for each kilogram of weight and of lift', async () => {
  await renderManualPage('torso-blimp');

  // 3.1 kg, and 40 N = 4.08 kg.
  expect(listSymbolFills(/^It weighs/)).toEqual([100, 100, 100, 10]);
  expect(listSymbolFills(/^It can lift/)).toEqual([100, 100, 100, 100, 8]);
});

test.each([
  [/^Next page/, 'Ask first'],
  [/^Previous page/, 'Be kind'],
])('%s opens the adjacent page', async (buttonName, expectedTitle) => {
  await renderManualPage('ethics-honesty');

  await pressButton(buttonName);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('a swipe to the left opens the next page', async () => {
  await renderManualPage('ethics-honesty');

  await act(async () =>
    fireGestureHandler(getByGestureTestId('page-swipe'), [
      { state: State.ACTIVE, translationX: -50 },
      { state: State.END, translationX: -120 },
    ]),
  );

  expect(screen.getByRole('heading', { name: 'Ask first' })).toBeOnTheScreen();
});

test.each([
  ['head-screen', /^Previous page/],
  ['ethics-care', /^Next page/],
])('the outermost page %s has no button %s', async (pageId, buttonName) => {
  await renderManualPage(pageId);

  expect(screen.getAllByRole('button', { name: / page: / })).toHaveLength(1);
  expect(screen.queryByRole('button', { name: buttonName })).toBeNull();
});

test('links a part to the experiment of its category', async () => {
  await renderManualPage('head-cat');

  await pressButton('How it works: Sensors');

  for (const text of Object.values(englishManual.gizmos.sensor.experiment).flat()) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('describes the controls of the Arena in landscape', async () => {
  setWindowSize({ width: 1180, height: 820 });

  await renderManualPage('tools-arena');

  expect(screen.getByText(englishManual.tools.swapPart.description)).toBeOnTheScreen();
});

test('the scene of a page captures only worklets and plain data', async () => {
  await renderManualPage('back-wings');

  const scene = within(screen.getByTestId('ManualPageScreen')).UNSAFE_getByType(SceneCanvas);

  expect(findWorkletViolations(scene.props.drawScene)).toEqual([]);
});
