import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  GradientHeader,
  HeaderTitle,
  Placeholder,
  ScreenLayout,
} from '../components/ui';
import { useDevice } from '../hooks/useDevice';

export function CrashScreen() {
  const { t } = useTranslation();
  const device = useDevice();
  return (
    <ScreenLayout
      header={
        <GradientHeader>
          <HeaderTitle title={t('common.appName')} />
        </GradientHeader>
      }
      footer={
        <ActionButton icon="restart" label={t('crash.restart')} onPress={device.restartApp} />
      }
    >
      <Placeholder
        icon="alert-circle-outline"
        tone="error"
        title={t('crash.title')}
        text={t('crash.text')}
      />
    </ScreenLayout>
  );
}
