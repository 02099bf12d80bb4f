import { useTranslation } from 'react-i18next';

import { TOOL_IDS, type ManualPage } from '@/domain/manual';
import { usePartText } from '@/hooks/usePartText';

import { useQuantityDescriptions } from './useQuantityDescriptions';

/** A heading needs a full stop, or the speech engine runs it into the next sentence. */
function terminateSentence(text: string): string {
  return /[.!?]$/.test(text) ? text : `${text}.`;
}

/** `fullText` is the page in reading order, and `introduction` its title and first paragraph. */
export function usePageNarration(page: ManualPage): { introduction: string; fullText: string } {
  const { t } = useTranslation('manualContent');
  const getPartText = usePartText();
  const describeQuantities = useQuantityDescriptions();

  function listTexts(): string[] {
    switch (page.type) {
      case 'part': {
        const { name, description, tip } = getPartText(page.id);
        const { weight, lift } = describeQuantities(page.part);
        return [name, description, weight, lift, t('labels.tip'), tip];
      }
      case 'gizmo': {
        const { experiment, ...gizmo } = t(`gizmos.${page.category}`, { returnObjects: true });
        return [
          [gizmo.title, gizmo.explanation],
          [t('labels.inRobot'), gizmo.inRobot],
          [t('labels.experiment'), experiment.title],
          [t('labels.materials'), experiment.materials],
          [t('labels.safety'), experiment.safety],
          experiment.steps,
          [t('labels.result'), experiment.result],
        ].flat();
      }
      case 'toolset': {
        const { title, introduction } = t(`toolsets.${page.toolsetId}`, { returnObjects: true });
        const toolTexts = TOOL_IDS[page.toolsetId].flatMap((toolId) => [
          t(`tools.${toolId}.name`),
          t(`tools.${toolId}.description`),
        ]);
        return [title, introduction, ...toolTexts];
      }
      case 'principle': {
        const texts = t(`ethics.${page.principleId}`, { returnObjects: true });
        return [texts.title, texts.rule, texts.explanation, t('labels.question'), texts.question];
      }
    }
  }

  const texts = listTexts().map(terminateSentence);
  return { introduction: texts.slice(0, 2).join(' '), fullText: texts.join(' ') };
}
