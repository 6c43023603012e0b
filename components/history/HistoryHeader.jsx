import { useTranslation } from 'react-i18next';

import { useHistoryExport } from '../../hooks/useSharing';
import { useStoreState } from '../../hooks/useStores';
import { joinParts } from '../../localization/format';
import { ConfirmSheet, ErrorCallout, GradientHeader, HeaderTitle, IconButton } from '../ui';

export function HistoryHeader({ canExport }) {
  const { t } = useTranslation();
  const { isOnline, queuedCount, progress } = useStoreState('sync');
  const subtitle = progress
    ? t('sync.progress', progress)
    : joinParts(
        !isOnline && t('sync.offline'),
        queuedCount > 0 && t('sync.waiting', { count: queuedCount }),
      );
  return (
    <GradientHeader>
      <HeaderTitle
        title={t('history.title')}
        subtitle={subtitle}
        action={canExport && <ExportButton />}
      />
    </GradientHeader>
  );
}

function ExportButton() {
  const { t } = useTranslation();
  const { fullExport, partialExport, closePartialExport } = useHistoryExport();
  return (
    <>
      <IconButton
        icon="tray-arrow-up"
        color="onDark"
        label={t('history.export')}
        isBusy={fullExport.isPending}
        onPress={fullExport.runAction}
      />
      {partialExport && (
        <ConfirmSheet
          title={t('history.partialExport.title')}
          text={t('history.partialExport.text')}
          confirm={{
            label: t('history.partialExport.action'),
            isBusy: partialExport.isPending,
            onPress: partialExport.runAction,
          }}
          onClose={closePartialExport}
        >
          <ErrorCallout errorCode={partialExport.errorCode} />
        </ConfirmSheet>
      )}
    </>
  );
}
