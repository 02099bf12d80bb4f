import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { Badge, BADGE_COLORS, BADGE_ICONS } from '@/components/Badge';
import { BADGE_IDS } from '@/domain/badges';
import { createI18n } from '@/services/i18n/createI18n';

test.each([
  { isLit: true, expectedLabel: 'Hopped' },
  { isLit: false, expectedLabel: 'Hopped: not this time' },
])('is labelled "$expectedLabel" when isLit is $isLit', ({ isLit, expectedLabel }) => {
  render(
    <I18nextProvider i18n={createI18n(['en'])}>
      <Badge badgeId="hopped" size={40} isLit={isLit} />
    </I18nextProvider>,
  );

  expect(screen.getByRole('img', { name: expectedLabel })).toBeOnTheScreen();
});

test.each([
  ['color', BADGE_COLORS],
  ['icon', BADGE_ICONS],
])('gives each badge its own %s', (_, valuesByBadgeId) => {
  expect(new Set(Object.values(valuesByBadgeId)).size).toBe(BADGE_IDS.length);
});
