import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CHILD_COLORS } from '@/design-system';
import { PRINCIPLE_IDS, type PrincipleId } from '@/domain/manual';

import { NoteCard } from './NoteCard';
import { NoteIcon } from './NoteIcon';

type Props = { principleId: PrincipleId };

export function PrinciplePageText({ principleId }: Props) {
  const { t } = useTranslation('manualContent');
  const principle = t(`ethics.${principleId}`, { returnObjects: true });
  const number = PRINCIPLE_IDS.indexOf(principleId) + 1;

  return (
    <>
      <View>
        <AppText variant="label" color="textSubtle">
          {t('labels.principleNumber', { number, total: PRINCIPLE_IDS.length })}
        </AppText>
        <AppText variant="title" role="heading">
          {principle.title}
        </AppText>
        <AppText variant="bodyStrong">{principle.rule}</AppText>
      </View>
      <AppText>{principle.explanation}</AppText>
      <NoteCard
        pictogram={<NoteIcon icon={MessagesSquare} tone="info" />}
        heading={t('labels.question')}
        text={principle.question}
        backgroundColor={CHILD_COLORS.background}
      />
    </>
  );
}
