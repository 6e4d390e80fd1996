import { t } from 'i18next';
import { string } from 'yup';

// Each message is a function, so that it is translated when validation runs.

export const requiredTextSchema = string()
  .trim()
  .required(() => t('common.validation.required'));

export const emailSchema = string()
  .required(() => t('common.validation.email'))
  .matches(/[^\s@]@[^\s@]+\.[^\s@]/, () => t('common.validation.email'));

export const optionalPhoneSchema = string().test(
  'phone',
  () => t('common.validation.phone'),
  (text = '') => text.trim() === '' || /^1?[2-9]\d{9}$/.test(text.replace(/\D/g, '')),
);
