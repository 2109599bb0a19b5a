import { yupResolver } from '@hookform/resolvers/yup';
import { act } from '@/data/act';
import { useMe } from '@/data/me';
import { useDraftForm } from '@/ui/use-draft-form';
import { useSubmit } from '@/ui/use-submit';
import { profileSchema, profileValues, type ProfileValues } from './profile-form';

export function useProfileForm(onSaved: () => void) {
  const { form, discard, ...draft } = useDraftForm<ProfileValues>('profile-draft', {
    resolver: yupResolver(profileSchema),
    defaultValues: profileValues(useMe()),
  });
  const saving = useSubmit(form, async (body) => {
    await act('PUT /me/profile', { body });
    discard();
    onSaved();
  });
  return { control: form.control, ...draft, ...saving };
}
