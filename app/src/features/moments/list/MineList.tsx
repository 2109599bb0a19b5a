import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import { isInvolved, isOver } from '#core/moments/lifecycle.ts';
import { usePages } from '@/data/pages';
import { Empty } from '@/ui/Empty';
import { List } from '@/ui/List';
import { MomentRow } from '../MomentRow';
import { underHeadings } from '../under-headings';
import { Prompts } from './Prompts';
import { Suggestions } from './Suggestions';

export function MineList() {
  const { t } = useTranslation();
  const pages = usePages('GET /moments/mine', {}, { staleTime: 0 });
  const groupOf = ({ state, myState }: Moment) =>
    isInvolved(myState) && !isOver(state) ? t('moments.mine.coming') : t('moments.mine.earlier');

  return (
    <List
      pages={pages}
      keyOf={(moment) => moment.id}
      header={<Prompts />}
      renderItem={underHeadings(pages.items, groupOf, (moment) => (
        <MomentRow moment={moment} />
      ))}
      empty={
        <Empty
          icon={CalendarDays}
          tone="marigold"
          title={t('moments.mine.empty')}
          text={t('moments.mine.emptyText')}
        >
          <Suggestions />
        </Empty>
      }
    />
  );
}
