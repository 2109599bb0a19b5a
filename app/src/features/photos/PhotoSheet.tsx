import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ImageUp from 'lucide-react-native/icons/image-up';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { act } from '@/data/act';
import { Card } from '@/ui/Card';
import { confirm } from '@/ui/confirm';
import { Photo } from '@/ui/Photo';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { radius } from '@/ui/tokens';

interface Props {
  id: string;
  url: string;
  /** Of all the member's photos, in order. */
  ids: string[];
  /** Left out while another photo is being sent. */
  onReplace?: () => Promise<void>;
  onClose: () => void;
}

export function PhotoSheet({ id, url, ids, onReplace, onClose }: Props) {
  const { t } = useTranslation();
  const index = ids.indexOf(id);

  function moveTo(place: number) {
    const order = ids.filter((other) => other !== id);
    order.splice(place, 0, id);
    return act('PUT /me/photos/order', { body: { ids: order } }).then(onClose);
  }

  function replace() {
    onClose();
    return onReplace?.();
  }

  async function remove() {
    const sure = await confirm({
      title: t('photos.removeTitle'),
      message: t('photos.removeText'),
      confirmLabel: t('photos.removeConfirm'),
      destructive: true,
    });
    if (sure) await act('DELETE /me/photos/:id', { params: { id } }).then(onClose);
  }

  return (
    <Sheet title={t('photos.numbered', { number: index + 1, total: ids.length })} onClose={onClose}>
      <Photo url={url} label="" style={styles.photo} />
      <Card flush>
        {index > 0 && <Row icon={Star} title={t('photos.makeMain')} onPress={() => moveTo(0)} />}
        {index > 1 && (
          <Row icon={ArrowLeft} title={t('photos.earlier')} onPress={() => moveTo(index - 1)} />
        )}
        {index < ids.length - 1 && (
          <Row icon={ArrowRight} title={t('photos.later')} onPress={() => moveTo(index + 1)} />
        )}
        <Row icon={ImageUp} title={t('photos.replace')} disabled={!onReplace} onPress={replace} />
        {ids.length > 1 && (
          <Row icon={Trash} tone="danger" title={t('photos.remove')} onPress={remove} />
        )}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { alignSelf: 'center', width: 144, height: 144, borderRadius: radius.card },
});
