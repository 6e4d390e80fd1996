import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/utils/feedback';

/** Returns a function that dials `phone`, or shows the number on a device that cannot make calls. */
export function usePhoneCall(phone: string): () => void {
  const { t } = useTranslation();
  const { links } = useServices();
  return () => {
    links
      .openUrl(`tel:+1${phone.replace(/\D/g, '')}`)
      .catch(() => showToast({ type: 'info', title: t('salons.callNumber', { phone }) }));
  };
}
