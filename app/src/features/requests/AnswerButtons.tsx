import { useTranslation } from 'react-i18next';
import { nameOf } from '#core/people/names.ts';
import type { IncomingRequest } from '#core/requests/contract.ts';
import { act } from '@/data/act';
import { useFirstTime } from '@/features/moments/use-first-time';
import { openScreen } from '@/ui/open-screen';
import { toast } from '@/ui/toast';
import { YesOrNo } from './YesOrNo';

export function AnswerButtons({
  request: { id, kind, person, moment },
}: {
  request: IncomingRequest;
}) {
  const { t } = useTranslation();
  const firstTime = useFirstTime('guest');
  const name = nameOf(person);
  const input = { params: { id } };

  async function accept() {
    if (kind === 'invitation' && !(await firstTime.agreed())) return;
    const { threadId } = await act('POST /requests/:id/accept', input);
    const chat = {
      label: t('moments.actions.chat'),
      onPress: () => openScreen(`/chats/${threadId}`),
    };
    if (kind === 'unlock') openScreen(`/people/${person.id}`);
    else if (threadId && moment?.meetNow) chat.onPress();
    else toast(t(`requests.accepted.${kind}`, { name }), { action: threadId ? chat : undefined });
  }

  return (
    <>
      <YesOrNo
        name={name}
        accept={accept}
        decline={() => act('POST /requests/:id/decline', input)}
      />
      {firstTime.sheet}
    </>
  );
}
