import { CHILD_COLORS } from '@/design-system/tokens/colors';
import { RADII, SPACING } from '@/design-system/tokens/dimensions';
import { TEXT_VARIANTS } from '@/design-system/tokens/typography';

import { createMarkup } from '../markup';
import { TEXTS, type Language } from '../locales/languages';
import type { Mail } from './Mailer';

// Mail clients drop style sheets, and a remote font or image would reveal that the mail was opened.
const BODY_STYLE = [
  `padding: ${SPACING.lg}px`,
  `background: ${CHILD_COLORS.background}`,
  `color: ${CHILD_COLORS.text}`,
  `font: ${TEXT_VARIANTS.body.fontSize}px/1.5 Nunito, system-ui, sans-serif`,
  'text-align: center',
].join(';');

const CODE_STYLE = [
  'display: inline-block',
  `padding: ${SPACING.sm}px ${SPACING.lg}px`,
  `border-radius: ${RADII.tile}px`,
  `background: ${CHILD_COLORS.surface}`,
  `font-size: ${TEXT_VARIANTS.title.fontSize}px`,
  'letter-spacing: 0.2em',
].join(';');

export function composeSignInMail(email: string, code: string, language: Language): Mail {
  const { subject, instruction, expiry, disclaimer } = TEXTS[language].signInMail;
  const body = createMarkup`<!doctype html>
    <html lang="${language}">
      <body style="${BODY_STYLE}">
        <h1>Boltlings</h1>
        <p>${instruction}</p>
        <strong style="${CODE_STYLE}">${code}</strong>
        <p>${expiry}</p>
        <p><small>${disclaimer}</small></p>
      </body>
    </html>`;
  return {
    to: email,
    subject: `${subject}: ${code}`,
    text: [instruction, code, expiry, disclaimer].join('\n\n'),
    html: body.source,
  };
}
