import type { TFunction } from 'i18next';

import type { GateCard } from '@/domain/gateChallenge';

export function getGrammaticalNumber({ shapeCount }: GateCard) {
  return shapeCount === 1 ? 'singular' : 'plural';
}

/** Returns a noun phrase without an article, such as "three blue dots". */
export function formatCardLabel(t: TFunction<'parent'>, card: GateCard): string {
  const grammaticalNumber = getGrammaticalNumber(card);
  return t(`gate.cards.${card.shapeCount}`, {
    color: t(`gate.colors.${card.color}.${grammaticalNumber}`),
    shape: t(`gate.shapes.${card.shape}.${grammaticalNumber}`),
  });
}

export function formatInstruction(t: TFunction<'parent'>, card: GateCard): string {
  return t(`gate.instruction.${getGrammaticalNumber(card)}`, { card: formatCardLabel(t, card) });
}
