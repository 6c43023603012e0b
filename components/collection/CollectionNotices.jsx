import { useTranslation } from 'react-i18next';

import {
  formatError,
  formatPointsChange,
  formatStatusReason,
  isolateUserText,
} from '../../localization/format';
import { Callout } from '../ui';

/** Explains every way in which a collection differs from an ordinary synced one. */
export function CollectionNotices({ collection }) {
  const { t } = useTranslation();
  const { status, isVoidPending, voidRefusalCode } = collection;
  const reason = formatStatusReason(collection);
  const pointsChange = formatPointsChange(collection);
  return (
    <>
      {status === 'queued' && (
        <Callout icon="cloud-upload-outline" text={t('collection.queuedNotice')} />
      )}
      {status === 'rejected' && (
        <Callout tone="error" title={reason} text={t('collection.rejectedNotice')} />
      )}
      {status === 'voided' && reason && (
        <Callout tone="neutral" title={t('void.reason')} text={isolateUserText(reason)} />
      )}
      {isVoidPending && <Callout icon="cloud-upload-outline" text={t('void.pending')} />}
      {voidRefusalCode && <Callout title={t('void.refused')} text={formatError(voidRefusalCode)} />}
      {pointsChange && (
        <Callout tone="primary" title={pointsChange} text={t('collection.pointsChangedNotice')} />
      )}
    </>
  );
}
