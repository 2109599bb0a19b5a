import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { act } from '@/data/act';
import { readKept, useDraft } from '@/data/kept';
import { useMe } from '@/data/me';
import { useSubmit } from '@/ui/use-submit';
import { profileSchema, profileValues, type ProfileValues } from './profile-form';

const DRAFT = 'profile-draft';

export function useProfileForm(onSaved: () => void) {
  const saved = profileValues(useMe());
  const form = useForm<ProfileValues>({
    resolver: yupResolver(profileSchema),
    defaultValues: { ...saved, ...readKept<ProfileValues>(DRAFT) },
  });
  const draft = useDraft(DRAFT, form);
  const saving = useSubmit(form, async (body) => {
    await act('PUT /me/profile', { body });
    draft.discard();
    onSaved();
  });

  function revert() {
    form.reset(saved);
    draft.discard();
  }

  return { control: form.control, revert, hasDraft: () => !!readKept(DRAFT), ...saving };
}
