import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../hooks/useStores';
import { IconButton } from '../ui';

export const RemoveLineButton = memo(function RemoveLineButton({ lineKey, wasteType }) {
  const { t } = useTranslation();
  const { draft } = useStores();
  return (
    <IconButton
      icon="trash-can-outline"
      label={t('entry.removeLine', { material: t(`wasteTypes.${wasteType}.name`) })}
      onPress={() => draft.removeLine(lineKey)}
    />
  );
});
