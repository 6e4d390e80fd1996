import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EditorForm } from '@/components/form/EditorForm';
import { FormTextField } from '@/components/form/FormTextField';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { RemoteImage } from '@/components/shared/RemoteImage';
import { radius } from '@/theme';
import type { ScreenProps } from '@/types/routes';

import { RemovalButton } from '../components/RemovalButton';
import { useDeletePortfolioItem, useUpdatePortfolioItem } from '../hooks/usePortfolioItems';

export function PortfolioItemFormScreen({ route }: ScreenProps<'PortfolioItemForm'>): ReactElement {
  const { t } = useTranslation();
  const { item } = route.params;
  const updateItem = useUpdatePortfolioItem(item.id);
  const deleteItem = useDeletePortfolioItem();
  const form = useFormik({
    initialValues: { caption: item.caption },
    onSubmit: (values) => updateItem.mutate(values),
  });

  return (
    <Screen>
      <ScreenHeader title={t('salonEditor.portfolio.edit')} />
      <EditorForm
        form={form}
        isSaving={updateItem.isPending}
        isComplete={updateItem.isSuccess || deleteItem.isSuccess}
      >
        <RemoteImage url={item.photo.url} style={styles.photo} />
        <FormTextField
          form={form}
          name="caption"
          label={t('salonEditor.portfolio.caption')}
          placeholder={t('salonEditor.portfolio.captionPlaceholder')}
          maxLength={140}
        />
        <RemovalButton textKey="deletePhoto" mutation={deleteItem} variables={item.id} />
      </EditorForm>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: radius.lg },
});
