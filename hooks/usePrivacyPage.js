import { useTranslation } from 'react-i18next';

import { formatError } from '../localization/format';
import { useSnackbar } from './useSnackbar';
import { useStores } from './useStores';

/** Returns a function that opens the privacy page in the current language. */
export function usePrivacyPage() {
  const { i18n } = useTranslation();
  const { session } = useStores();
  const showSnackbar = useSnackbar();
  return async function openPrivacyPage() {
    const { errorCode } = await session.openPrivacyPage(i18n.language);
    if (errorCode) showSnackbar(formatError(errorCode));
  };
}
