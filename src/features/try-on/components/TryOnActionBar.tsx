import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/layout/ActionBar';
import { Row } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import type { TryOn } from '@/services/api/schema';

import { useSetTryOnSaved } from '../hooks/useTryOnActions';

/** The Save and Book buttons, which are disabled without `tryOn`. */
export function TryOnActionBar({ tryOn }: { tryOn: TryOn | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setSaved = useSetTryOnSaved();
  const isSaved = tryOn?.isSaved ?? false;
  return (
    <ActionBar>
      <Row gap="md">
        <Button
          variant={isSaved ? 'tonal' : 'outlined'}
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          label={t(isSaved ? 'tryOn.save.saved' : 'common.save')}
          isDisabled={!tryOn}
          isPending={setSaved.isPending}
          requiresNetwork
          onPress={() => tryOn && setSaved.mutate({ id: tryOn.id, isSaved: !isSaved })}
        />
        <Button
          label={t('tryOn.book')}
          isDisabled={!tryOn}
          requiresNetwork
          onPress={() => tryOn && navigation.navigate('SelectTryOnSalon', { tryOnId: tryOn.id })}
          style={styles.book}
        />
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  book: { flex: 1 },
});
