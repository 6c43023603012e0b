import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { AgentHeader } from '../components/profile/AgentHeader';
import { PreferenceRow } from '../components/profile/PreferenceRow';
import { SyncPanel } from '../components/profile/SyncPanel';
import { useAccountSheets } from '../components/profile/useAccountSheets';
import { AppText, ListPanel, ListRow, ScreenLayout } from '../components/ui';
import { useAgent } from '../hooks/useAgent';
import { usePrivacyPage } from '../hooks/usePrivacyPage';
import { LANGUAGES } from '../localization/translator';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const openPrivacyPage = usePrivacyPage();
  const agent = useAgent();
  const account = useAccountSheets(agent);
  return (
    <ScreenLayout hasTabBar header={<AgentHeader agent={agent} />}>
      <SyncPanel />
      <ListPanel>
        <ListRow
          icon="map-marker-radius-outline"
          title={t('profile.area')}
          value={agent.area || t('profile.noArea')}
        />
        <ListRow
          icon="tag-outline"
          title={t('rates.title')}
          onPress={() => navigation.navigate('Rates')}
        />
        <PreferenceRow name="language" icon="translate" choices={['system', ...LANGUAGES]} />
        <PreferenceRow
          name="appearance"
          icon="theme-light-dark"
          choices={['system', 'light', 'dark']}
        />
      </ListPanel>
      <ListPanel>
        <ListRow icon="shield-lock-outline" title={t('common.privacy')} onPress={openPrivacyPage} />
        <ListRow
          isDestructive
          icon="delete-outline"
          title={account.deletionLabel}
          onPress={account.openDeletion}
        />
        <ListRow
          isDestructive
          icon="logout"
          title={t('signOut.action')}
          onPress={account.openSignOut}
        />
      </ListPanel>
      <AppText variant="caption" color="muted" align="center">
        {t('profile.version', { version: Constants.expoConfig.version })}
      </AppText>
      {account.sheet}
    </ScreenLayout>
  );
}
