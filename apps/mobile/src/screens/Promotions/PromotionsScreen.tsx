import { EmptyState, spacing } from '@tendero/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PromotionCard } from './components/PromotionCard';
import { PromotionComposer } from './components/PromotionComposer';
import { PagedList } from '../../components/PagedList';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollingContent } from '../../components/ScrollingContent';
import { useAudiences, usePromotions } from '../../queries/promotions';

export const PromotionsScreen = () => {
  const { t } = useTranslation();
  const promotions = usePromotions();
  const audiences = useAudiences();

  return (
    <Screen title={t('promotions.title')} dataUpdatedAt={promotions.dataUpdatedAt}>
      {audiences.data ? (
        <PagedList
          list={{ ...promotions, refetch: () => Promise.all([promotions.refetch(), audiences.refetch()]) }}
          skeleton="avatar"
          header={
            <View style={styles.composer}>
              <PromotionComposer audiences={audiences.data} fetchedAt={audiences.dataUpdatedAt} />
            </View>
          }
          emptyState={
            <EmptyState
              icon="bullhorn-outline"
              title={t('promotions.emptyTitle')}
              message={t('promotions.emptyMessage')}
            />
          }
          getSection={() => ({ title: t('promotions.history') })}
          renderRow={(promotion) => <PromotionCard promotion={promotion} />}
        />
      ) : (
        <ScrollingContent>
          <QueryFallback query={audiences} skeleton={[310, 100, 100]} />
        </ScrollingContent>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  composer: { padding: spacing.lg, paddingBottom: spacing.sm },
});
