import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAccount } from '../../../api/account';
import { hasErrorCode } from '../../../api/ApiError';
import { useProfiles } from '../../../api/profiles';
import {
  Banner,
  Button,
  ConfirmDialog,
  DiscardGuard,
  ErrorBanner,
  IconButton,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useIsRootRoute, useRouteParams } from '../../../routes';
import { ProfileFields } from '../components/ProfileFields';
import { ReadOnlyNotice } from '../components/ReadOnlyNotice';
import { SignOutButton } from '../components/SignOutButton';
import { useProfileForm } from '../hooks/useProfileForm';
import { useDeleteProfile, useSaveProfile } from '../hooks/useProfileMutations';

export function ProfileFormScreen() {
  const { t } = useTranslation(['profiles', 'common']);
  const navigation = useNavigation();
  const profileId = useRouteParams<'ProfileForm'>()?.profileId;
  const isFirstProfile = useIsRootRoute();
  const { data: account } = useAccount();
  const { data: profiles = [] } = useProfiles();
  const profile = profiles.find(({ id }) => id === profileId);
  const isReadOnly = profile?.isReadOnly ?? false;
  const { control, formState, handleSubmit, setError } = useProfileForm(profile);
  const save = useSaveProfile({ profileId, isFirstProfile });
  const deletion = useDeleteProfile();
  const [profileToDelete, setProfileToDelete] = useState<typeof profile>();

  const isFinished = Boolean(save.data) || deletion.isSuccess;
  const isNoLongerFirst = isFirstProfile && profiles.length > 0 && !save.isPending;
  useEffect(() => {
    if (isNoLongerFirst) navigation.dispatch(StackActions.replace('ProfilePicker'));
    else if (isFinished && !isFirstProfile) navigation.goBack();
  }, [navigation, isFinished, isFirstProfile, isNoLongerFirst]);

  const submitForm = handleSubmit((request) => {
    Keyboard.dismiss();
    save.mutate(request, {
      onError: (error) => {
        if (hasErrorCode(error, 'invalid_input') && error.fields?.name)
          setError('name', { type: 'server' });
      },
    });
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(profileId ? 'form.editTitle' : 'form.createTitle')}
          backButton={isFirstProfile ? 'none' : 'back'}
          trailing={
            isFirstProfile ? (
              <SignOutButton isIconOnly />
            ) : (
              profile && (
                <IconButton
                  icon="trash-outline"
                  label={t('delete.action')}
                  variant="outlined"
                  color="error"
                  onPress={() => setProfileToDelete(profile)}
                />
              )
            )
          }
        />
      }
      footer={
        !isReadOnly && (
          <>
            <ErrorBanner error={save.error} />
            <Button
              label={t('form.save')}
              isLoading={save.isPending}
              onPress={() => submitForm()}
            />
          </>
        )
      }
    >
      {isReadOnly && <ReadOnlyNotice />}
      {isFirstProfile && account?.plan === 'free' && (
        <Banner
          tone="primary"
          icon="people-outline"
          title={t('form.first.title')}
          message={t('form.first.message')}
        />
      )}
      <ProfileFields control={control} profileId={profileId} isDisabled={isReadOnly} />
      <DiscardGuard
        isActive={formState.isDirty && !isFinished && !isFirstProfile}
        title={t('discard.title')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
      />
      {profileToDelete && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('delete.title', { name: profileToDelete.name })}
          message={t('delete.message')}
          confirmLabel={t('common:actions.delete')}
          mutation={deletion}
          onConfirm={() => deletion.mutate(profileToDelete.id)}
          onClose={() => setProfileToDelete(undefined)}
        />
      )}
    </Screen>
  );
}
