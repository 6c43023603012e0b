import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreField, useStores } from '../../hooks/useStores';
import { formatFullDate } from '../../localization/format';
import { ActionButton, AppText, BottomSheet, Callout, ErrorCallout } from '../ui';

/** Asks to confirm a deletion request, then states its date. */
export function DeletionSheet({ deletionDueAt, onClose }) {
  const { t } = useTranslation();
  const { session } = useStores();
  const queuedCount = useStoreField('sync', 'queuedCount');
  const deletion = useAsyncAction(session.requestDeletion);
  const dueText =
    deletionDueAt && t('deletion.due', { date: formatFullDate(Date.parse(deletionDueAt)) });
  useAnnouncement(dueText);
  return (
    <BottomSheet title={t(dueText ? 'deletion.requested' : 'deletion.title')} onClose={onClose}>
      <AppText color="muted">{dueText || t('deletion.text')}</AppText>
      {queuedCount > 0 && <Callout text={t('deletion.queueWarning', { count: queuedCount })} />}
      <ErrorCallout errorCode={deletion.errorCode} />
      {dueText ? (
        <ActionButton label={t('common.done')} onPress={onClose} />
      ) : (
        <>
          <ActionButton
            variant="danger"
            label={t('deletion.confirm')}
            isBusy={deletion.isPending}
            onPress={deletion.runAction}
          />
          <ActionButton variant="text" label={t('common.cancel')} onPress={onClose} />
        </>
      )}
    </BottomSheet>
  );
}
