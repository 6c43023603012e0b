import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreField, useStores } from '../../hooks/useStores';
import { Callout, ConfirmSheet, ErrorCallout } from '../ui';

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const { session } = useStores();
  const queuedCount = useStoreField('sync', 'queuedCount');
  const signingOut = useAsyncAction(session.signOut);
  return (
    <ConfirmSheet
      title={t('signOut.title')}
      text={t('signOut.text')}
      confirm={{
        variant: 'danger',
        label: t(queuedCount > 0 ? 'signOut.anyway' : 'signOut.action'),
        isBusy: signingOut.isPending,
        onPress: signingOut.runAction,
      }}
      onClose={onClose}
    >
      {queuedCount > 0 && <Callout text={t('signOut.queueWarning', { count: queuedCount })} />}
      <ErrorCallout errorCode={signingOut.errorCode} />
    </ConfirmSheet>
  );
}
