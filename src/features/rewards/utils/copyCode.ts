import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';

import { formatCode } from '@/utils/codeFormat';
import { showErrorToast, showSuccessToast } from '@/utils/feedback';

export function copyCode(code: string): void {
  setStringAsync(formatCode(code)).then(() => showSuccessToast(t('rewards.code.copied')), showErrorToast);
}
