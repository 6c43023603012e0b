import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isRefused } from '../../domain/lookup';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyleHook } from '../../hooks/useAppearance';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatMaskedId, formatNumber } from '../../localization/format';
import { layout } from '../../styles/layout';
import { RADII, SPACING } from '../../styles/tokens';
import {
  AppText,
  Callout,
  Divider,
  InitialAvatar,
  Panel,
  SkeletonBlock,
  StatusMessage,
  Tag,
} from '../ui';

const REFUSAL_ICONS = { not_found: 'account-question-outline', blocked: 'account-cancel-outline' };

/** @param {object} props.lookup The state of the lookup store. */
export function RecyclerPanel({ lookup: { status, recyclerId, recycler }, children }) {
  const { t } = useTranslation();
  const idLabel = t('recycler.id', { id: formatMaskedId(recyclerId) });
  return (
    <Panel isFeatured>
      {children}
      {status === 'loading' && <LoadingRecycler idLabel={idLabel} />}
      {status === 'found' && <FoundRecycler recycler={recycler} idLabel={idLabel} />}
      {status === 'unverified' && <UnverifiedRecycler idLabel={idLabel} />}
      {isRefused(status) && <RefusedRecycler status={status} idLabel={idLabel} />}
    </Panel>
  );
}

function LoadingRecycler({ idLabel }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('recycler.loading')} style={styles.identity}>
      <SkeletonBlock width={88} height={88} radius={RADII.pill} />
      <SkeletonBlock width="65%" height={32} />
      <AppText color="muted">{idLabel}</AppText>
      <AppText variant="smallStrong" color="primary" align="center">
        {t('recycler.loading')}
      </AppText>
      <SkeletonBlock width="100%" height={72} />
    </View>
  );
}

function FoundRecycler({ recycler, idLabel }) {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(recycler.displayName);
  return (
    <>
      <View style={styles.identity}>
        <InitialAvatar variant="large" name={recycler.displayName} />
        <AppText isFixed isUserText variant="headline" shrinkAfter={24} align="center">
          {recycler.displayName}
        </AppText>
        <AppText color="muted">{idLabel}</AppText>
        <Tag tone="success" icon="check" label={t('recycler.verified')} />
      </View>
      <Divider />
      <View style={layout.columns}>
        <Figure
          color="primary"
          value={formatNumber(recycler.pointsBalance)}
          label={t('recycler.balance')}
        />
        <View style={styles.verticalDivider} />
        <LastVisit lastVisitAt={recycler.lastVisitAt} />
      </View>
    </>
  );
}

function LastVisit({ lastVisitAt }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  if (!lastVisitAt)
    return <Figure value={t('recycler.firstVisit')} label={t('recycler.lastVisit')} />;
  const dayCount = differenceInCalendarDays(now, Date.parse(lastVisitAt));
  if (dayCount < 1) return <Figure value={t('periods.today')} label={t('recycler.lastVisit')} />;
  return (
    <Figure value={t('units.days', { count: dayCount })} label={t('recycler.sinceLastVisit')} />
  );
}

function Figure({ value, label, color }) {
  return (
    <View accessible style={[layout.fill, layout.centered]}>
      <AppText isFixed variant="headline" shrinkAfter={7} color={color} align="center">
        {value}
      </AppText>
      <AppText variant="small" color="muted" align="center">
        {label}
      </AppText>
    </View>
  );
}

function UnverifiedRecycler({ idLabel }) {
  const { t } = useTranslation();
  return (
    <>
      <StatusMessage icon="cloud-off-outline" tone="warning" title={idLabel} />
      <Callout title={t('recycler.unverified.title')} text={t('recycler.unverified.text')} />
    </>
  );
}

function RefusedRecycler({ status, idLabel }) {
  const { t } = useTranslation();
  const title = t(`recycler.${status}.title`);
  useAnnouncement(title);
  return (
    <>
      <StatusMessage icon={REFUSAL_ICONS[status]} tone="error" title={title} text={idLabel} />
      <Divider />
      <AppText align="center">{t(`recycler.${status}.text`)}</AppText>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  identity: { alignItems: 'center', gap: SPACING.xs },
  verticalDivider: { width: 1, backgroundColor: colors.divider },
}));
