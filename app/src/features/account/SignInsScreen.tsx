import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import type { SignIn } from '#core/auth/contract.ts';
import { act } from '@/data/act';
import { useNow } from '@/data/now';
import { useRead } from '@/data/read';
import { dayName, dayOf, fullDate } from '@/i18n/times';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { confirm } from '@/ui/confirm';
import { Loaded } from '@/ui/Loaded';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

function SignInRow({ id, device, createdAt, lastUsedAt, current }: SignIn) {
  const { t } = useTranslation();
  const now = useNow();
  const label = t('account.signIns.end');

  async function end() {
    const question = {
      title: t('account.signIns.endTitle'),
      message: t('account.signIns.endWhat'),
    };
    if (await confirm({ ...question, confirmLabel: label, destructive: true })) {
      await act('DELETE /me/sign-ins/:id', { params: { id } });
    }
  }

  return (
    <Row
      icon={device === 'ios' || device === 'android' ? Smartphone : Monitor}
      title={t(`account.signIns.devices.${device ?? 'other'}`)}
      subtitle={t('account.signIns.since', { date: fullDate(dayOf(createdAt)) })}
      trailing={!current && <Button small kind="secondary" label={label} onPress={end} />}
    >
      <Text variant="small" color={current ? 'teal' : 'muted'}>
        {current
          ? t('account.signIns.current')
          : t('account.signIns.lastUsed', { day: dayName(dayOf(lastUsedAt), now) })}
      </Text>
    </Row>
  );
}

export function SignInsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.signIns.title')} back="/settings" refreshable>
      <Text color="muted">{t('account.signIns.how')}</Text>
      <Loaded read={useRead('GET /me/sign-ins', undefined, { staleTime: 0 })}>
        {({ items }) => (
          <Card flush>
            {items.map((signIn) => (
              <SignInRow key={signIn.id} {...signIn} />
            ))}
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
