import { formatInstruction } from '@/components/parent-gate/gateTexts';
import { createI18n } from '@/services/i18n/createI18n';

test.each([
  ['en', 3, 'blue', 'dot', 'Hold the three blue dots for two seconds'],
  ['en', 1, 'red', 'square', 'Hold the single red square for two seconds'],
  ['es', 3, 'blue', 'dot', 'Mantén pulsados los tres puntos azules durante dos segundos'],
  ['es', 2, 'green', 'triangle', 'Mantén pulsados los dos triángulos verdes durante dos segundos'],
  ['es', 1, 'red', 'square', 'Mantén pulsado el cuadrado rojo individual durante dos segundos'],
] as const)('inflects %s for %d %s %s', (language, shapeCount, color, shape, expectedText) => {
  const t = createI18n([language]).getFixedT(null, 'parent');

  const instruction = formatInstruction(t, { shapeCount, color, shape });

  expect(instruction.replace(/\s/g, ' ')).toBe(expectedText);
});
