import { MAX_ROBOTS_PER_PROFILE } from '@/domain/robotRules';
import { validateRobotName } from '@/domain/typedText';
import { RESOURCES } from '@/services/i18n/createI18n';

describe.each(Object.entries(RESOURCES))('generated names in %s', (_language, resources) => {
  const names = resources.robotDetail.generatedNames;

  test('outnumber the robots of a full profile', () => {
    expect(new Set(names).size).toBeGreaterThan(MAX_ROBOTS_PER_PROFILE + 1);
  });

  test('pass validation unchanged', () => {
    const expectedResults = names.map((value) => ({ status: 'valid', value }));

    expect(names.map(validateRobotName)).toEqual(expectedResults);
  });
});
