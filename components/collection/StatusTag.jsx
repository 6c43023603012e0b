import { useTranslation } from 'react-i18next';

import { STATUS_STYLES } from '../../styles/tokens';
import { Tag } from '../ui';

export function StatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag {...STATUS_STYLES[status]} label={t(`statuses.${status}`)} />;
}
