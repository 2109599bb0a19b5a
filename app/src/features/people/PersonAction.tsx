import Hand from 'lucide-react-native/icons/hand';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import type { PersonDetail } from '#core/people/contract.ts';
import { nameOf } from '#core/people/names.ts';
import { act } from '@/data/act';
import { fullDate } from '@/i18n/times';
import { Button } from '@/ui/Button';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

function Note({ children }: { children: string }) {
  return (
    <Text role="status" variant="small" color="muted" center>
      {children}
    </Text>
  );
}

/** The one thing to do next with this person. */
export function PersonAction({ person }: { person: PersonDetail }) {
  const { t } = useTranslation();
  const { requestId, askAgainOn } = person;
  const params = { id: person.id };

  if (person.connected) {
    return (
      <Button icon={MessageCircle} label={t('people.message')} href={`/chats/${person.threadId}`} />
    );
  }
  if (requestId) {
    const request = { params: { id: requestId } };
    return (
      <>
        <Note>{t('people.request.received', { name: nameOf(person) })}</Note>
        <Stack row wrap gap="sm" justify="center">
          <Button
            kind="quiet"
            label={t('people.request.decline')}
            onPress={() => act('POST /requests/:id/decline', request)}
          />
          <Button
            label={t('people.request.accept')}
            style={{ flexGrow: 1 }}
            onPress={() => act('POST /requests/:id/accept', request)}
          />
        </Stack>
      </>
    );
  }
  if (person.unlock === 'sent') {
    return (
      <>
        <Note>{t('people.request.sent')}</Note>
        <Button
          kind="secondary"
          label={t('people.request.withdraw')}
          onPress={() => act('DELETE /people/:id/unlock', { params })}
        />
      </>
    );
  }
  const obstacle = askAgainOn
    ? t('people.request.askAgain', { day: fullDate(askAgainOn) })
    : person.crossings === 0 && t('people.errors.no_crossing');
  return (
    <>
      <Note>{obstacle || t('people.request.explained')}</Note>
      <Button
        icon={Hand}
        label={t('people.request.send')}
        disabled={!!obstacle}
        onPress={() => act('POST /people/:id/unlock', { params })}
      />
    </>
  );
}
