import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CHILD_COLORS } from '@/design-system';
import { TOOL_IDS, type ToolsetId } from '@/domain/manual';

import { NoteCard } from './NoteCard';
import { ToolPictogram } from './ToolPictogram';

type Props = { toolsetId: ToolsetId };

export function ToolsetPageText({ toolsetId }: Props) {
  const { t } = useTranslation('manualContent');

  return (
    <>
      <View>
        <AppText variant="title" role="heading">
          {t(`toolsets.${toolsetId}.title`)}
        </AppText>
        <AppText>{t(`toolsets.${toolsetId}.introduction`)}</AppText>
      </View>
      {TOOL_IDS[toolsetId].map((toolId) => (
        <NoteCard
          key={toolId}
          pictogram={<ToolPictogram toolId={toolId} />}
          heading={t(`tools.${toolId}.name`)}
          text={t(`tools.${toolId}.description`)}
          backgroundColor={CHILD_COLORS.background}
        />
      ))}
    </>
  );
}
