import { useTranslation } from 'react-i18next';

import { useStoreField } from '../../hooks/useStores';
import { Callout, ErrorCallout } from '../ui';

/** Says why a void failed, or that it needs the connection that the phone lacks. */
export function VoidNotice({ collection, errorCode }) {
  const { t } = useTranslation();
  const isOnline = useStoreField('sync', 'isOnline');
  const lacksConnection = errorCode ? errorCode === 'network' : !isOnline;
  if (collection.status === 'synced' && lacksConnection) {
    return <Callout text={t('void.needsConnection')} />;
  }
  return <ErrorCallout errorCode={errorCode} />;
}
