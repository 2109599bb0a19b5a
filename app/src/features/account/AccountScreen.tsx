import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/data/me';
import { services } from '@/data/services';
import { saveFile } from '@/platform/save-file';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';

async function download() {
  const bytes = await services.data.call('GET /me/export');
  await saveFile({ bytes, name: 'proximity-data.zip', type: 'application/zip' });
}

export function AccountScreen() {
  const { t } = useTranslation();
  const { address } = useMe();

  async function deleteAccount() {
    const sure = await confirm({
      title: t('account.delete.question'),
      message: t('account.delete.what'),
      confirmLabel: t('account.delete.confirm'),
      destructive: true,
    });
    if (!sure) return;
    await services.data.call('DELETE /me');
    await services.auth.signOut();
    toast(t('account.delete.done'));
  }

  return (
    <Screen title={t('account.title')} back="/settings">
      <Section title={t('account.address')}>
        <Card flush>
          <Row icon={Lock} title={address} subtitle={t('account.addressHint')} />
        </Card>
      </Section>
      <Section title={t('account.export.title')}>
        <Card>
          <Text color="muted">{t('account.export.what')}</Text>
          <Button
            kind="secondary"
            icon={Download}
            label={t('account.export.action')}
            onPress={download}
          />
        </Card>
      </Section>
      <Section title={t('account.delete.title')}>
        <Card>
          <Text color="muted">{t('account.delete.what')}</Text>
          <Button
            kind="quietDanger"
            icon={Trash}
            label={t('account.delete.action')}
            onPress={deleteAccount}
          />
        </Card>
      </Section>
    </Screen>
  );
}
