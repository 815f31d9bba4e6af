import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Profile, ProfileRequest } from '../../../api/types';
import { getInterfaceLanguage } from '../../../i18n';
import { profileSchema } from '../profileSchema';

function getDefaultValues(profile: Profile | undefined): ProfileRequest {
  if (profile) return profileSchema.cast(profile, { stripUnknown: true });
  const explainLang = getInterfaceLanguage();
  const readingLang = explainLang === 'en' ? 'fr' : 'en';
  return { name: '', ageBand: 'adult', readingLang, explainLang, level: 'A2' };
}

export function useProfileForm(profile: Profile | undefined): UseFormReturn<ProfileRequest> {
  return useForm({
    resolver: yupResolver(profileSchema),
    defaultValues: getDefaultValues(profile),
  });
}
