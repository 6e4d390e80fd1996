import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';

import { formatCode } from './codeFormat';
import { showErrorToast, showSuccessToast } from './feedback';

export function copyCode(code: string): void {
  setStringAsync(formatCode(code)).then(() => showSuccessToast(t('rewards.code.copied')), showErrorToast);
}
