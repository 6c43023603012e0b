import { useTranslation } from 'react-i18next';

import { RatePanel } from '../components/profile/RatePanel';
import { AppText, GradientHeader, HeaderBar, ScreenLayout } from '../components/ui';
import { WASTE_TYPES } from '../domain/limits';
import { useCurrentRates } from '../hooks/useCurrentRates';

export function RatesScreen() {
  const { t } = useTranslation();
  const rates = useCurrentRates();
  return (
    <ScreenLayout
      header={
        <GradientHeader>
          <HeaderBar title={t('rates.title')} />
          <AppText isFixed color="onDark" align="center">
            {t('rates.explanation')}
          </AppText>
        </GradientHeader>
      }
    >
      {WASTE_TYPES.map((wasteType) => (
        <RatePanel key={wasteType} rate={rates[wasteType]} />
      ))}
    </ScreenLayout>
  );
}
