import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccountSheets } from '../components/profile/useAccountSheets';
import {
  ActionButton,
  Callout,
  ErrorCallout,
  GradientHeader,
  HeaderTitle,
  ScreenLayout,
} from '../components/ui';
import { VerificationButton } from '../components/verification/VerificationButton';
import { VerificationPanel } from '../components/verification/VerificationPanel';
import { getGateState } from '../domain/agent';
import { useAgent } from '../hooks/useAgent';
import { useStoreField, useStoreState } from '../hooks/useStores';
import { layout } from '../styles/layout';

export function VerificationScreen() {
  const { t } = useTranslation();
  const agent = useAgent();
  const errorCode = useStoreField('verification', 'errorCode');
  const { isOnline, queuedCount } = useStoreState('sync');
  const account = useAccountSheets(agent);
  const gateState = getGateState(agent);
  const isSuspended = gateState === 'suspended';
  return (
    <ScreenLayout
      isOverlapping
      header={
        <GradientHeader isOverlapped>
          <HeaderTitle
            title={t(isSuspended ? 'verification.accountTitle' : 'verification.title')}
            subtitle={isSuspended ? agent.fullName : t('verification.subtitle')}
          />
        </GradientHeader>
      }
      footer={
        <>
          <VerificationButton gateState={gateState} />
          <View style={layout.columns}>
            <ActionButton
              variant="text"
              label={t('signOut.action')}
              onPress={account.openSignOut}
              style={styles.link}
            />
            <ActionButton
              variant="text"
              label={account.deletionLabel}
              onPress={account.openDeletion}
              style={styles.link}
            />
          </View>
          {account.sheet}
        </>
      }
    >
      <VerificationPanel agent={agent} gateState={gateState}>
        {isOnline ? (
          <ErrorCallout errorCode={errorCode} />
        ) : (
          <Callout text={t('verification.offline')} />
        )}
        {queuedCount > 0 && (
          <Callout tone="primary" text={t('verification.queueKept', { count: queuedCount })} />
        )}
      </VerificationPanel>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ link: { flexGrow: 1, flexShrink: 1 } });
