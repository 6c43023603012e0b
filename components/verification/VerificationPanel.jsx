import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppearance } from '../../hooks/useAppearance';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useStoreField } from '../../hooks/useStores';
import { formatDayAndTime, isolateUserText } from '../../localization/format';
import { layout } from '../../styles/layout';
import { AppText, Callout, ListRow, Panel, StatusMessage } from '../ui';

const ID_CARD_ICON = 'card-account-details-outline';
const STATE_STYLES = {
  not_started: { icon: ID_CARD_ICON, tone: 'primary', hasTips: true },
  open: { icon: ID_CARD_ICON, tone: 'warning', hasTips: true },
  in_review: { icon: 'timer-sand', tone: 'warning' },
  declined: { icon: ID_CARD_ICON, tone: 'error', hasTips: true },
  attempts_exhausted: { icon: 'clock-alert-outline', tone: 'error' },
  suspended: { icon: 'account-lock-outline', tone: 'error' },
};

/** @param {string} props.gateState The result of `getGateState(agent)`. */
export function VerificationPanel({ agent, gateState, children }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { icon, tone, hasTips } = STATE_STYLES[gateState];
  const title = t(`verification.${gateState}.title`);
  const isDeclined = agent.kycStatus === 'declined' && gateState !== 'suspended';
  useAnnouncement(title);
  return (
    <Panel isFeatured>
      <StatusMessage
        icon={icon}
        tone={tone}
        title={title}
        text={t(`verification.${gateState}.text`, { count: agent.kycRemainingAttemptCount })}
      />
      {children}
      {gateState === 'attempts_exhausted' && agent.kycRetryAt && (
        <Callout
          tone="primary"
          title={t('verification.retryAt', {
            time: formatDayAndTime(Date.parse(agent.kycRetryAt), now),
          })}
        />
      )}
      {isDeclined && Boolean(agent.kycDeclineReason) && (
        <Callout title={t('verification.reason')} text={isolateUserText(agent.kycDeclineReason)} />
      )}
      {gateState === 'in_review' && <PollingStatus />}
      {hasTips && (
        <View>
          <ListRow icon={ID_CARD_ICON} title={t('verification.tipDocument')} />
          <ListRow icon="white-balance-sunny" title={t('verification.tipLight')} />
        </View>
      )}
    </Panel>
  );
}

function PollingStatus() {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const isPolling = useStoreField('verification', 'isPolling');
  const isOnline = useStoreField('sync', 'isOnline');
  if (!isOnline) return null;
  if (!isPolling) return <Callout text={t('verification.pollingEnded')} />;
  return (
    <View style={[layout.row, layout.centered]}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText variant="smallStrong" color="primary" style={layout.shrink}>
        {t('verification.polling')}
      </AppText>
    </View>
  );
}
