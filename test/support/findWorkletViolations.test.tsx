import { Skia } from '@shopify/react-native-skia';
import { makeMutable, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findWorkletViolations } from './findWorkletViolations';

const getPlainValue = () => 1;

test('reports a plain function that a nested worklet calls', () => {
  const getNestedValue = () => {
    'worklet';
    return getPlainValue();
  };

  const violations = findWorkletViolations(() => {
    'worklet';
    return getNestedValue();
  });

  expect(violations).toEqual(['root.getNestedValue.getPlainValue is not a worklet']);
});

test('reports a class instance inside captured data', () => {
  const events = [{ time: new Date(0) }];

  const violations = findWorkletViolations(() => {
    'worklet';
    return events;
  });

  expect(violations).toEqual(['root.events.0.time is an instance of Date']);
});

test('reports a class instance inside a shared value', () => {
  expect(findWorkletViolations(makeMutable(new Date(0)))).toEqual([
    'root.value is an instance of Date',
  ]);
});

test('reports a root function that is not a worklet', () => {
  expect(findWorkletViolations(getPlainValue)).toEqual(['root is not a worklet']);
});

test('accepts shared values, animations, Skia objects and scheduled callbacks', () => {
  const offset = makeMutable(0);
  const paint = Skia.Paint();

  const violations = findWorkletViolations(() => {
    'worklet';
    offset.set(withSpring(1));
    paint.setColor(Skia.Color('#FFFFFF'));
    scheduleOnRN(getPlainValue);
  });

  expect(violations).toEqual([]);
});
