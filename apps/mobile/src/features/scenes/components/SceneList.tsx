import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ApiError } from '../../../api/ApiError';
import { useScenes } from '../../../api/scenes';
import type { Scene } from '../../../api/types';
import {
  Button,
  ErrorBanner,
  ErrorState,
  ReadOnlyBanner,
  Spinner,
  StateView,
  useTabBarInset,
} from '../../../components';
import { useActiveProfile } from '../../../stores/activeProfile';
import { useIsOnline } from '../../../stores/network';
import { spacing } from '../../../theme';
import { SceneRow, SceneRowSkeleton } from './SceneRow';

const OFFLINE_ERROR = new ApiError('offline');
// By default the list keeps its first row in place, which would push a new scene out of view.
const SCROLL_ANCHORING = { disabled: true };

function renderRow({ item }: ListRenderItemInfo<Scene>) {
  return <SceneRow scene={item} />;
}

function EmptyState() {
  const { t } = useTranslation(['scenes', 'library']);
  const navigation = useNavigation();
  const { isReadOnly } = useActiveProfile();
  return (
    <StateView
      illustration="picture"
      title={t('list.emptyTitle')}
      message={t('library:empty.message')}
    >
      {!isReadOnly && (
        <Button
          label={t('list.emptyAction')}
          icon="camera-outline"
          onPress={() => navigation.navigate('Home', { screen: 'SceneCapture' })}
        />
      )}
    </StateView>
  );
}

/** The Library's Scenes segment. */
export function SceneList() {
  const { t } = useTranslation('scenes');
  const isOnline = useIsOnline();
  const { data: scenes, error, isPending, refetch } = useScenes();
  const padding = { paddingTop: spacing.xs, paddingBottom: useTabBarInset() };

  if (isPending) {
    return (
      <View style={padding}>
        <SceneRowSkeleton />
        <SceneRowSkeleton />
        <Spinner />
      </View>
    );
  }
  if (!scenes?.length) {
    return (
      <ScrollView contentContainerStyle={[styles.state, padding]}>
        {scenes ? <EmptyState /> : <ErrorState error={error} onRetry={refetch} />}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={scenes}
      renderItem={renderRow}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <>
          <ReadOnlyBanner style={styles.banner} />
          {isOnline ? (
            <ErrorBanner
              error={error}
              message={t('list.outdated')}
              onRetry={refetch}
              style={styles.banner}
            />
          ) : (
            <ErrorBanner error={OFFLINE_ERROR} message={t('list.offline')} style={styles.banner} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
