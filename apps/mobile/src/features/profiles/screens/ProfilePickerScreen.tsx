import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../api/account';
import { useProfiles } from '../../../api/profiles';
import type { Profile } from '../../../api/types';
import {
  Button,
  ErrorState,
  Screen,
  ScreenHeader,
  ScreenTitle,
  showErrorSnackbar,
  Spinner,
  Text,
} from '../../../components';
import { usePorts } from '../../../ports';
import { useIsRootRoute } from '../../../routes';
import { isAdult, openProfile, useOptionalActiveProfile } from '../../../stores/activeProfile';
import { runWithParentPin } from '../../../stores/parentPin';
import { spacing } from '../../../theme';
import { AddProfileTile, ProfileTile, SkeletonTile, TileGrid } from '../components/ProfileTiles';
import { ReadOnlyNotice } from '../components/ReadOnlyNotice';
import { SignOutButton } from '../components/SignOutButton';

export function ProfilePickerScreen() {
  const { t } = useTranslation(['profiles', 'common']);
  const navigation = useNavigation();
  const { secureStorage } = usePorts();
  const isRootRoute = useIsRootRoute();
  const activeProfileId = useOptionalActiveProfile()?.id;
  const { data: account } = useAccount();
  const { data: profiles, error, refetch } = useProfiles();
  const [isEditing, setIsEditing] = useState(false);

  const needsFirstProfile = useIsFocused() && profiles?.length === 0;
  useEffect(() => {
    if (needsFirstProfile) navigation.dispatch(StackActions.replace('ProfileForm'));
  }, [navigation, needsFirstProfile]);

  async function selectProfile(profile: Profile): Promise<void> {
    const open = () => openProfile(secureStorage, profile);
    if (isEditing) navigation.navigate('ProfileForm', { profileId: profile.id });
    else if (profile.id === activeProfileId) navigation.goBack();
    else await (isAdult(profile) ? runWithParentPin('adultProfile', open) : open());
  }

  if (!profiles && error) {
    return (
      <Screen>
        <ErrorState error={error} onRetry={refetch}>
          <SignOutButton />
        </ErrorState>
      </Screen>
    );
  }

  const isAtCap = Boolean(account && profiles && profiles.length >= account.profileLimit);
  return (
    <Screen
      header={!isRootRoute && <ScreenHeader />}
      footer={
        profiles && (
          <Button
            label={t(isEditing ? 'common:actions.done' : 'picker.edit')}
            variant={isEditing ? 'tonal' : 'text'}
            onPress={() => setIsEditing(!isEditing)}
          />
        )
      }
    >
      <View style={[styles.introduction, isRootRoute && styles.withoutHeader]}>
        <ScreenTitle title={t(isEditing ? 'picker.edit' : 'picker.title')} />
        <Text color="textSecondary">{t(isEditing ? 'picker.editHint' : 'picker.subtitle')}</Text>
      </View>
      {profiles ? (
        <TileGrid>
          {profiles.map((profile) => (
            <ProfileTile
              key={profile.id}
              profile={profile}
              isActive={profile.id === activeProfileId && !isEditing}
              isEditing={isEditing}
              onPress={() => selectProfile(profile).catch(showErrorSnackbar)}
            />
          ))}
          <AddProfileTile
            isAtCap={isAtCap}
            onPress={() => navigation.navigate(isAtCap ? 'Plans' : 'ProfileForm')}
          />
        </TileGrid>
      ) : (
        <>
          <TileGrid>
            <SkeletonTile />
            <SkeletonTile />
          </TileGrid>
          <Spinner label={t('common:loading')} />
        </>
      )}
      {profiles?.some(({ isReadOnly }) => isReadOnly) && <ReadOnlyNotice />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, marginBottom: spacing.md },
  withoutHeader: { marginTop: spacing.gutter },
});
